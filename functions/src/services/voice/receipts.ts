import { z } from 'zod';

import { idField, recordShape } from '@domain/schemas/fields';
import { readStored, type StoredDocument } from '@domain/stored-record';
import { studioRef } from '@server/services/store/records';

/** One paid recording. Only the server reads these. */
const receiptSchema = z.object({
  ...recordShape,
  userId: idField,
  cost: z.int(),
  /** `spoken` once its reply has been played, after which nothing is refunded. */
  state: z.enum(['charged', 'heard', 'spoken', 'refunded']),
  /** Kept until it is sent, for a call that is repeated because its answer was lost. */
  text: z.string(),
  /** The reply that redeemed it. */
  replyPath: z.string().nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

export function receiptRef(studioId: string, id: string) {
  return studioRef(studioId).collection('voiceReceipts').doc(id);
}

export function toReceipt(document: StoredDocument) {
  return readStored(receiptSchema, document);
}
