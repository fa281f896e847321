import { getFirestore } from 'firebase-admin/firestore';

import { type Message, replyIdFor } from '@domain/schemas/conversations';
import { collectionRef, touched } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { receiptRef, toReceipt } from '@server/services/voice/receipts';

/**
 * Redeems a message's voice receipt for its finished reply, which participants can then play.
 * The audio itself travels in the `replyAudio` call, so it needs no file storage.
 */
export async function speakReply(
  { studio, ports }: StudioContext,
  conversationId: string,
  message: Message,
) {
  const { voiceReceipt, authorId } = message;
  if (!voiceReceipt || !ports.speaker) return;

  const ref = receiptRef(studio.id, voiceReceipt);
  const replyRef = collectionRef(studio.id, 'messages', conversationId).doc(replyIdFor(message.id));

  await getFirestore().runTransaction(async (transaction) => {
    const [stored, reply] = await Promise.all([transaction.get(ref), transaction.get(replyRef)]);
    const receipt = toReceipt(stored);
    if (receipt?.userId !== authorId || !reply.exists) return;

    const isUnspent = receipt.state === 'heard' && receipt.replyPath === null;
    if (!isUnspent && receipt.replyPath !== replyRef.path) return;

    transaction.update(ref, { replyPath: replyRef.path, text: '', ...touched() });
    transaction.update(replyRef, { voiceReceipt, ...touched() });
  });
}
