import { z } from 'zod';

import { defineCall } from '@domain/contracts/define-call';
import { MAIL_BODY_MAX_CHARS, MAIL_SUBJECT_MAX_CHARS } from '@domain/limits';
import { MAIL_DOCUMENTS_MAX } from '@domain/limits/assistant';
import { idField, textField } from '@domain/schemas/fields';

export const mailWordingSchema = z.object({
  subject: textField(MAIL_SUBJECT_MAX_CHARS)
    .min(1, 'Enter a subject')
    .regex(/^[^\r\n]*$/, 'Keep the subject on one line'),
  body: textField(MAIL_BODY_MAX_CHARS).min(1, 'Write a message'),
});

/** `messageId` is the user's message, not its reply. */
const messageRef = z.object({ conversationId: idField, messageId: idField });
export type MessageRef = z.infer<typeof messageRef>;

export const assistantCalls = {
  stopReply: defineCall()('member', messageRef),
  retryReply: defineCall()('member', messageRef),
  /** Withdraws a proposed mail and proposes the new wording, under `requestId`, in its place. */
  reviseMail: defineCall<{ actionId: string }>()(
    'member',
    mailWordingSchema.extend({ actionId: idField, requestId: idField }),
  ),
};

export const assistantActions = {
  /** The address comes from the record, so that nobody can be mailed who is not in the CRM. */
  'mail.send': mailWordingSchema.extend({
    collection: z.enum(['contacts', 'leads']),
    id: idField,
    documentIds: z
      .array(idField)
      .max(MAIL_DOCUMENTS_MAX, `A mail can carry up to ${MAIL_DOCUMENTS_MAX} documents`)
      .default([]),
  }),
};
