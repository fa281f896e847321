import { expect, test } from 'vitest';

import { failStuckReplies } from '@server/services/assistant/reply/fail-stuck-replies';
import { retryReply } from '@server/services/assistant/reply/reply-controls';
import { replyRef } from '@server/services/assistant/reply/reply-document';
import { createAssistantStudio } from '@test/support/assistant';

test('a reply that died after acting shows its card, and Retry does not act again', async () => {
  const studio = await createAssistantStudio();
  const deal = await studio.add('deals', { title: 'Hotel spa', value: 10_000_00 });
  const chat = await studio.chatAs(studio.owner);
  const message = chat.compose('Take 10% off the hotel spa');
  const { actionIds } = await chat.answer(message);
  await replyRef(chat, message.id).update({ state: 'streaming', startedAt: 0, actionIds: [] });

  await failStuckReplies();
  expect(await chat.replyTo(message)).toMatchObject({ state: 'failed', actionIds });

  await studio.add('messages', message, chat.conversationId);
  await retryReply(await studio.contextOf(studio.owner), { ...chat, messageId: message.id });

  expect(await chat.replyTo(message)).toMatchObject({
    state: 'done',
    actionIds,
    text: expect.not.stringContaining('8,100'),
  });
  expect((await studio.get('deals', deal.id)).value).toBe(9000_00);

  await chat.ask('Set the hotel spa to 5k. Then set the hotel spa to 6k.');
  expect((await studio.get('deals', deal.id)).value).toBe(6000_00);
});
