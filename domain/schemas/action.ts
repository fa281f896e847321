import { z } from 'zod';

import { idField, recordShape } from '@domain/schemas/fields';

const fieldValues = z.record(z.string(), z.unknown());
export type FieldValues = z.infer<typeof fieldValues>;

/** One record's part in an action. `before` is null for a create, `after` for a delete. */
const changeSchema = z.object({
  collection: z.string(),
  id: idField,
  /** Whose approval the change needs; null where the server is only keeping a link true. */
  ownerId: idField.nullable(),
  before: fieldValues.nullable(),
  after: fieldValues.nullable(),
});
export type Change = z.infer<typeof changeSchema>;

const previewRowSchema = z.object({
  label: z.string(),
  before: z.string().nullable(),
  after: z.string().nullable(),
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

const mailSchema = z.object({
  to: z.string(),
  subject: z.string(),
  body: z.string(),
  attachmentNames: z.array(z.string()),
});
export type MailPreview = z.infer<typeof mailSchema>;

const ACTION_STATES = ['proposed', 'approved', 'rejected', 'executed', 'undone', 'failed'] as const;
export type ActionState = (typeof ACTION_STATES)[number];

export const actionSchema = z.object({
  ...recordShape,
  kind: z.string(),
  payload: fieldValues,
  title: z.string(),
  targetType: z.string(),
  targetId: idField,
  preview: z.array(previewRowSchema),
  mail: mailSchema.nullable(),
  /** What the action writes. Undo applies each change from `after` back to `before`. */
  inversePayload: z.array(changeSchema),
  external: z.boolean(),
  reversible: z.boolean(),
  /** Holds finance, so that only studio owners may read it. */
  ownersOnly: z.boolean(),
  state: z.enum(ACTION_STATES),
  /** The server's time of its changes. `updatedAt` moves on whenever its readers change. */
  executedAt: z.number().optional(),
  undoUntil: z.number().nullable(),
  error: z.string().nullable(),
  requesterId: idField,
  approverIds: z.array(idField),
  readerIds: z.array(idField),
  decidedBy: idField.nullable(),
  conversationId: idField.nullable(),
  /** The assistant's reply that the card belongs under. */
  messageId: idField.nullable(),
});
export type Action = z.infer<typeof actionSchema>;
