import { Refusal, withOutcome } from '@domain/contracts/errors';
import { SPOKEN_REPLIES_PER_USER_PER_DAY } from '@domain/limits/conversations';
import { spokenText } from '@domain/rules/message-text';
import { requireConversation } from '@server/services/conversations/require-conversation';
import { collectionRef, toRecord } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { spendAllowance } from '@server/services/studio/spend-allowance';
import { advanceReceipt } from '@server/services/voice/receipts';
import { refundRecording } from '@server/services/voice/refund-recording';

/** Speaks a paid reply. If the engine fails before it was ever heard, the recording is refunded. */
export async function replyAudio(
  context: StudioContext,
  { conversationId, replyId }: { conversationId: string; replyId: string },
) {
  const { studio, me, ports } = context;
  await requireConversation(context, conversationId);
  const stored = await collectionRef(studio.id, 'messages', conversationId).doc(replyId).get();
  const reply = toRecord('messages', stored);
  if (reply?.role !== 'assistant' || !reply.voiceReceipt)
    throw new Refusal('failed-precondition', 'Only the reply to a voice message can be played.');
  if (!ports.speaker)
    throw new Refusal('failed-precondition', 'Spoken replies are not set up on the server.');

  await spendAllowance(context, {
    key: `spoken-${me.id}`,
    max: SPOKEN_REPLIES_PER_USER_PER_DAY,
    per: 'day',
    refusal: 'You have played as many replies as one day allows.',
  });

  const { voiceReceipt } = reply;
  const audio = await ports.speaker.speak(spokenText(reply.text)).catch(async (error: unknown) => {
    const isRefunded = await refundRecording(ports, studio.id, voiceReceipt, 'heard');
    throw isRefunded ? withOutcome(error, 'The recording was refunded.') : error;
  });
  await advanceReceipt(studio.id, voiceReceipt, 'heard', { state: 'spoken' });
  return { audioBase64: Buffer.from(audio).toString('base64') };
}
