import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Output,
  WavOutputFormat,
} from 'mediabunny';
import { expect, test } from 'vitest';

import { addConversation } from '@dev/seed/conversation-writer';
import { Refusal } from '@domain/contracts/errors';
import { refundAbandonedRecordings } from '@server/services/voice/refund-recording';
import { replyAudio } from '@server/services/voice/reply-audio';
import { speakReply } from '@server/services/voice/speak-reply';
import { transcribe } from '@server/services/voice/transcribe';
import { createStudio, uniqueId } from '@test/support/studio';

async function silence(seconds) {
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new EncodedAudioPacketSource('pcm-s16');
  output.addAudioTrack(source);
  await output.start();
  await source.add(new EncodedPacket(new Uint8Array(seconds * 16_000), 'key', 0, seconds), {
    decoderConfig: { codec: 'pcm-s16', numberOfChannels: 1, sampleRate: 8000 },
  });
  await output.finalize();
  return Buffer.from(output.target.buffer).toString('base64');
}

const breakDown = () => Promise.reject(new Refusal('unavailable', 'The speech engine is down.'));

async function setUp(creditBalance = 100) {
  const studio = await createStudio({ creditBalance });
  const context = await studio.contextOf(studio.owner, {
    recogniser: { transcribe: async () => ' Brief me ' },
    speaker: { speak: async (text) => Buffer.from(text) },
  });
  const withPorts = (ports) => ({ ...context, ports: { ...context.ports, ...ports } });

  return {
    studio,
    context,
    withPorts,
    record: async (seconds, ports = {}, requestId = uniqueId()) =>
      transcribe(withPorts(ports), { requestId, audioBase64: await silence(seconds), names: [] }),
    async expectBalance(credits) {
      const entries = await studio.list('creditEntries');
      expect((await studio.reload()).creditBalance).toBe(credits);
      expect(entries.reduce((sum, { delta }) => sum + delta, 0)).toBe(credits);
    },
    async answer(voiceReceipt, author = studio.owner) {
      const conversation = await addConversation(studio, author.id);
      const [question, reply] = await conversation.addTurns([
        { question: { id: 'a', text: 'Brief me', voiceReceipt }, reply: { text: '**3** leads' } },
      ]);
      await speakReply(context, conversation.id, question);
      return { conversationId: conversation.id, replyId: reply.id };
    },
  };
}

test('each started minute costs a credit, and a repeated request nothing', async () => {
  const { record, expectBalance } = await setUp();
  await record(60);
  await expectBalance(99);

  const transcript = { text: 'Brief me', receipt: 'again' };
  expect(await record(61, {}, 'again')).toEqual(transcript);
  expect(await record(61, { recogniser: { transcribe: breakDown } }, 'again')).toEqual(transcript);
  await expectBalance(97);

  await record(120.5);
  await expectBalance(95);
});

test('whatever gives no words costs nothing', async () => {
  const { context, record, expectBalance } = await setUp(1);
  await expect(record(61)).rejects.toThrow('Not enough credits');
  await expect(record(130)).rejects.toThrow('up to 120 seconds');
  await expect(record(1, { recogniser: undefined })).rejects.toThrow('not set up');
  await expect(
    transcribe(context, { requestId: 'r', audioBase64: btoa('no sound'), names: [] }),
  ).rejects.toThrow('could not be read');
  await expect(record(1, { recogniser: { transcribe: breakDown } })).rejects.toThrow(
    'is down. Nothing was charged.',
  );
  expect(await record(1, { recogniser: { transcribe: async () => ' ... ' } })).toBeNull();
  await expectBalance(1);
});

test('a recording whose function died is refunded once', async () => {
  const { studio, context, record, expectBalance } = await setUp();
  const hang = () => new Promise(() => {});
  void record(1, { now: () => Date.now() - 3_600_000, recogniser: { transcribe: hang } }, 'lost');
  await expect.poll(() => studio.get('creditEntries', 'voice-lost')).toMatchObject({ delta: -1 });

  await refundAbandonedRecordings(context.ports);
  await refundAbandonedRecordings(context.ports);
  await expectBalance(100);
});

test('a receipt buys one spoken reply, for the person who paid', async () => {
  const { studio, context, record, answer } = await setUp();
  const asMember = await studio.contextOf(studio.member);
  const { receipt } = await record(1);
  const unpaid = 'Only the reply to a voice message';

  await expect(replyAudio(asMember, await answer(receipt, studio.member))).rejects.toThrow(unpaid);
  const paid = await answer(receipt);
  expect(atob((await replyAudio(context, paid)).audioBase64)).toBe('3 leads.');

  await expect(replyAudio(asMember, paid)).rejects.toThrow('no longer exists');
  await expect(replyAudio(context, { ...paid, replyId: 'a' })).rejects.toThrow(unpaid);
  await expect(replyAudio(context, await answer(receipt))).rejects.toThrow(unpaid);
  await expect(replyAudio(context, await answer('made-up'))).rejects.toThrow(unpaid);
});

test('a reply that cannot be spoken is refunded, unless it was heard before', async () => {
  const { context, withPorts, record, answer, expectBalance } = await setUp();
  const broken = withPorts({ speaker: { speak: breakDown } });

  const unheard = await answer((await record(1)).receipt);
  await expect(replyAudio(broken, unheard)).rejects.toThrow('was refunded');
  await expect(replyAudio(broken, unheard)).rejects.toThrow(/is down\.$/);
  await expectBalance(100);

  const heard = await answer((await record(1)).receipt);
  await replyAudio(context, heard);
  await expect(replyAudio(broken, heard)).rejects.toThrow(/is down\.$/);
  await expectBalance(99);
});
