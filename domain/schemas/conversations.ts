import { z } from 'zod';

import {
  idField,
  nameField,
  recordShape,
  storedFileSchema,
  titleField,
} from '@domain/schemas/fields';

export const conversationSchema = z.object({
  ...recordShape,
  title: titleField,
  createdBy: idField,
  participantIds: z.array(idField),
  lastMessagePreview: z.string(),
  /** When the previewed message was written, since triggers arrive in any order. */
  lastMessageAt: z.number().default(0),
  /** Set by the server before it writes a finance figure. Only studio owners can then join. */
  ownersOnly: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;

const mentionSchema = z.object({
  type: z.enum(['client', 'project', 'member', 'lead', 'deal']),
  id: idField,
  /** The name as it stands in the text, after the "@". */
  label: nameField,
});
export type Mention = z.infer<typeof mentionSchema>;

export const messageSchema = z.object({
  ...recordShape,
  role: z.enum(['user', 'assistant']),
  /** For a reply, the person whom it answers. */
  authorId: idField,
  text: z.string(),
  attachments: z.array(storedFileSchema).default([]),
  mentions: z.array(mentionSchema).default([]),
  source: z.enum(['mobile', 'web']),
  /** From the voice call. The server copies it to the one reply that may be played aloud. */
  voiceReceipt: idField.nullable().default(null),
  // The rest is written by the server, on replies.
  state: z.enum(['streaming', 'done', 'stopped', 'failed']).default('done'),
  error: z.string().nullable().default(null),
  actionIds: z.array(idField).default([]),
  /** Answers or next requests that can be sent with a tap. */
  choices: z.array(z.string()).default([]),
});
export type Message = z.infer<typeof messageSchema>;

/** Derived from the message, so that a repeated trigger answers once. Rules refuse such ids. */
export function replyIdFor(messageId: string) {
  return `reply-${messageId}`;
}
