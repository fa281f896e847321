import { randomUUID } from 'node:crypto';

import { type DocumentReference, GrpcStatus } from 'firebase-admin/firestore';

import { type Message, replyIdFor } from '@domain/schemas/conversations';
import { commitOptimistically } from '@server/services/store/commit-optimistically';
import { collectionRef, created, listRecords, touched } from '@server/services/store/records';

export type Place = { studioId: string; conversationId: string };

const LOST_CLAIM: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** For a conditional write that somebody else got in front of. Any other error is thrown on. */
export function nullIfOvertaken(error: unknown) {
  if (LOST_CLAIM.includes((error as { code?: unknown }).code)) return null;
  throw error;
}

export function replyRef({ studioId, conversationId }: Place, messageId: string) {
  return collectionRef(studioId, 'messages', conversationId).doc(replyIdFor(messageId));
}

/** What every attempt at a reply has asked for so far. */
export async function findReplyActions({ studioId, conversationId }: Place, replyId: string) {
  const actions = await listRecords({ studio: { id: studioId } }, 'actions', (query) =>
    query.where('messageId', '==', replyId),
  );
  return actions.filter((action) => action.conversationId === conversationId);
}

/** An empty reply, dated just after its message. `attempt` tells its worker from a later one. */
export function blankReply({ authorId, source, createdAt }: Message, nowMs: number) {
  return {
    role: 'assistant',
    authorId,
    source,
    text: '',
    state: 'streaming',
    error: null,
    choices: [],
    attempt: randomUUID(),
    startedAt: nowMs,
    ...created(createdAt + 1),
  };
}

/** Ends a reply from outside its worker, unless it has ended already. */
export function endReply(ref: DocumentReference, ending: Partial<Message>) {
  return commitOptimistically(async (batch) => {
    const reply = await ref.get();
    if (reply.get('state') === 'streaming')
      batch.update(ref, { ...ending, ...touched() }, { lastUpdateTime: reply.updateTime });
  });
}
