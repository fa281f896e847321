import { getFirestore } from 'firebase-admin/firestore';

import { REPLY_MAX_SEC } from '@domain/limits/assistant';
import { endReply } from '@server/services/assistant/reply/reply-document';

const SWEPT_MAX_REPLIES = 200;

/** Fails the replies whose worker died, so that each offers Retry. */
export async function failStuckReplies() {
  const { docs } = await getFirestore()
    .collectionGroup('messages')
    .where('state', '==', 'streaming')
    .where('startedAt', '<', Date.now() - REPLY_MAX_SEC * 1000)
    .limit(SWEPT_MAX_REPLIES)
    .get();

  const error = 'The server stopped before this reply was finished.';
  await Promise.all(docs.map(({ ref }) => endReply(ref, { state: 'failed', error })));
}
