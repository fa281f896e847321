import { expect, test } from 'vitest';

import { joinPages, replyProblem, toTurns } from '@domain/rules/thread';

const page = (...ids) =>
  ids.map((id) => ({ id, role: id.startsWith('reply') ? 'assistant' : 'user' }));

test('a late reply stands under its own question', () => {
  const turns = toTurns(page('reply-b', 'reply-c', 'c', 'b', 'reply-a'));
  expect(turns.map(({ question, reply }) => [question?.id, reply?.id])).toEqual([
    [undefined, 'reply-a'],
    ['b', 'reply-b'],
    ['c', 'reply-c'],
  ]);
});

test('messages that slide out of the live page are kept, unless a gap would lie between', () => {
  expect(joinPages(page('d', 'c'), page('c', 'b', 'a'))).toEqual(page('d', 'c', 'b', 'a'));
  expect(joinPages(page('g', 'f'), page('c', 'b', 'a'))).toEqual(page('g', 'f'));
});

test('a question is not left waiting for ever', () => {
  expect(replyProblem(undefined, 5000)).toBeNull();
  expect(replyProblem(undefined, 60_000).message).toBe('The assistant has not answered.');
});
