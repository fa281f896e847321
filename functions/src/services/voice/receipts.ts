import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { idField, recordShape } from '@domain/schemas/fields';
import { readStored, type StoredDocument } from '@domain/stored-record';
import { studioRef, touched } from '@server/services/store/records';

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

/** Moves a receipt on if it is still in the state `from`, and returns it as it then stands. */
export function advanceReceipt(
  studioId: string,
  id: string,
  from: Receipt['state'],
  change: Partial<Receipt>,
) {
  const ref = receiptRef(studioId, id);
  return getFirestore().runTransaction(async (transaction) => {
    const receipt = toReceipt(await transaction.get(ref));
    if (receipt?.state !== from) return receipt;
    transaction.update(ref, { ...change, ...touched() });
    return { ...receipt, ...change };
  });
}
