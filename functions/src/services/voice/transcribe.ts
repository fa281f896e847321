import { VOICE_NOT_SET_UP_MESSAGE } from '@domain/contracts/conversations';
import { Refusal, withOutcome } from '@domain/contracts/errors';
import { MESSAGE_MAX_CHARS, RECORDINGS_PER_USER_PER_MINUTE } from '@domain/limits/conversations';
import { voiceCost } from '@domain/rules/credits';
import { postCreditEntry } from '@server/services/credits/ledger';
import { created } from '@server/services/store/records';
import type { StudioContext, UserContext } from '@server/services/studio/context';
import { spendAllowance } from '@server/services/studio/spend-allowance';
import { measureRecording } from '@server/services/voice/measure-recording';
import {
  advanceReceipt,
  type Receipt,
  receiptRef,
  toReceipt,
} from '@server/services/voice/receipts';
import { refundRecording } from '@server/services/voice/refund-recording';

type TranscribeRequest = { requestId: string; audioBase64: string; names: string[] };

export async function voiceSetup({ ports: { recogniser } }: UserContext) {
  return { canListen: recogniser !== undefined, setPhrases: recogniser?.setPhrases ?? null };
}

/** Returns the new receipt, or the earlier one where the request is a repeat. */
async function charge(context: StudioContext, id: string, cost: number) {
  const { studio, me, ports } = context;
  const ref = receiptRef(studio.id, id);
  const fresh = { userId: me.id, cost, state: 'charged', text: '', replyPath: null };

  await postCreditEntry(
    context,
    { id: `voice-${id}`, delta: -cost, reason: 'Voice', refId: id, userId: me.id },
    (batch) => batch.create(ref, { ...fresh, ...created(ports.now()) }),
  );
  const receipt = toReceipt(await ref.get());
  if (receipt?.userId !== me.id || receipt.cost !== cost)
    throw new Refusal('already-exists', 'That request id is taken.');
  return receipt;
}

function transcriptOf(receipt: Receipt | null) {
  return receipt?.text ? { text: receipt.text, receipt: receipt.id } : null;
}

/** Charges for a recording, then hears it. The credits go back unless words come of it. */
export async function transcribe(
  context: StudioContext,
  { requestId, audioBase64, names }: TranscribeRequest,
) {
  const { studio, me, ports } = context;
  if (!ports.recogniser) throw new Refusal('failed-precondition', VOICE_NOT_SET_UP_MESSAGE);

  await spendAllowance(context, {
    key: `recordings-${me.id}`,
    max: RECORDINGS_PER_USER_PER_MINUTE,
    per: 'minute',
    refusal: 'That is a lot of recordings. Wait a minute and try again.',
  });
  const recording = await measureRecording(Buffer.from(audioBase64, 'base64'));
  const receipt = await charge(context, requestId, voiceCost(recording.durationSec));
  if (receipt.state !== 'charged') return transcriptOf(receipt);

  const refund = () => refundRecording(ports, studio.id, requestId, 'charged');
  const heard = await ports.recogniser
    .transcribe(recording, names)
    .catch(async (error: unknown) => {
      await refund();
      throw withOutcome(error, 'Nothing was charged.');
    });

  const text = heard.replace(/\s+/g, ' ').trim().slice(0, MESSAGE_MAX_CHARS);
  if (!/[\p{L}\p{N}]/u.test(text)) {
    await refund();
    return null;
  }
  return transcriptOf(
    await advanceReceipt(studio.id, requestId, 'charged', { state: 'heard', text }),
  );
}
