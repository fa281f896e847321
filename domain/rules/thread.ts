import { type Message, replyIdFor } from '@domain/schemas/conversations';

/** A reply's document appears within seconds, even from a cold start. */
const UNANSWERED_AFTER_MS = 25_000;

/** A message with its reply. At the top of a page, the reply may have loaded without it. */
export type Turn = { id: string; question?: Message; reply?: Message };

/** Oldest first, with each reply under its own question however late it came. */
export function toTurns(newestFirst: readonly Message[]) {
  const turns = new Map<string, Turn>();
  for (const message of [...newestFirst].reverse()) {
    const isQuestion = message.role === 'user';
    const id = isQuestion ? replyIdFor(message.id) : message.id;
    turns.set(id, { ...turns.get(id), id, [isQuestion ? 'question' : 'reply']: message });
  }
  return [...turns.values()];
}

/**
 * The live page followed by the older messages already held, both newest first.
 * Where the two do not meet, the older ones are dropped, so that no gap hides between them.
 */
export function joinPages<T extends { id: string }>(live: readonly T[], held: readonly T[]) {
  const seam = held.findIndex(({ id }) => id === live.at(-1)?.id);
  return seam < 0 ? live : [...live, ...held.slice(seam + 1)];
}

/** 0 where there is no turn. */
export function startOfTurn(turn: Omit<Turn, 'id'> | undefined) {
  return (turn?.question ?? turn?.reply)?.createdAt ?? 0;
}

/** Why a turn has no whole answer, or null where it has one or is still getting it. */
export function replyProblem(reply: Message | undefined, waitedMs: number) {
  if (reply?.state === 'stopped') return { message: 'This reply was stopped.', isError: false };
  if (reply?.state === 'failed')
    return { message: reply.error ?? 'The assistant could not answer.', isError: true };
  if (!reply && waitedMs > UNANSWERED_AFTER_MS)
    return { message: 'The assistant has not answered.', isError: false };
  return null;
}
