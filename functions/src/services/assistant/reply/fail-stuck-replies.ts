import { type DocumentReference, getFirestore } from 'firebase-admin/firestore';

import { REPLY_MAX_SEC } from '@domain/limits/assistant';
import { endReply, findReplyActions } from '@server/services/assistant/reply/reply-document';

const SWEPT_MAX_REPLIES = 200;

/** A worker lists its actions only as it ends, and what it did before dying still needs its cards. */
async function failReply(ref: DocumentReference) {
  const [, studioId = '', , conversationId = ''] = ref.path.split('/');
  const actions = await findReplyActions({ studioId, conversationId }, ref.id);
  await endReply(ref, {
    state: 'failed',
    error: 'The server stopped before this reply was finished.',
    actionIds: actions.map(({ id }) => id),
  });
}

/** Fails the replies whose worker died, so that each offers Retry. */
export async function failStuckReplies() {
  const { docs } = await getFirestore()
    .collectionGroup('messages')
    .where('state', '==', 'streaming')
    .where('startedAt', '<', Date.now() - REPLY_MAX_SEC * 1000)
    .limit(SWEPT_MAX_REPLIES)
    .get();

  await Promise.all(docs.map(({ ref }) => failReply(ref)));
}
