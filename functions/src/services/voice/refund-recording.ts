import { getFirestore } from 'firebase-admin/firestore';

import type { Ports } from '@server/ports/ports';
import { prepareCreditEntry } from '@server/services/credits/ledger';
import { touched } from '@server/services/store/records';
import { type Receipt, receiptRef, toReceipt } from '@server/services/voice/receipts';

/** Longer than a call can run. */
const ABANDONED_AFTER_MS = 6 * 60_000;

/** Gives a recording's credits back, once, if its receipt is still in the state `from`. */
export function refundRecording(
  ports: Ports,
  studioId: string,
  id: string,
  from: Receipt['state'],
) {
  const ref = receiptRef(studioId, id);

  return getFirestore().runTransaction(async (transaction) => {
    const receipt = toReceipt(await transaction.get(ref));
    if (receipt?.state !== from) return false;

    // No members, since only a falling balance tells anyone.
    const post = await prepareCreditEntry(
      { studio: { id: studioId }, members: [], ports, transaction },
      {
        id: `voiceRefund-${id}`,
        delta: receipt.cost,
        reason: 'Voice refund',
        refId: id,
        userId: receipt.userId,
      },
    );
    post();
    transaction.update(ref, { state: 'refunded', ...touched() });
    return true;
  });
}

/** For a function that was stopped between the charge and the transcript. */
export async function refundAbandonedRecordings(ports: Ports) {
  const { docs } = await getFirestore()
    .collectionGroup('voiceReceipts')
    .where('state', '==', 'charged')
    .get();

  for (const stored of docs) {
    const studioId = stored.ref.parent.parent?.id;
    const receipt = toReceipt(stored);
    if (studioId && receipt && ports.now() - receipt.createdAt > ABANDONED_AFTER_MS)
      await refundRecording(ports, studioId, receipt.id, 'charged');
  }
}
