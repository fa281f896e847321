import { FieldValue } from 'firebase-admin/firestore';

import type { CollectionName } from '@domain/collections';
import { drainQuery } from '@server/services/store/drain-query';
import { collectionRef } from '@server/services/store/records';

/** Takes someone out of whatever holds finance. Their invites go too, or they could let themselves back in. */
export async function withdrawOwnerAccess(studioId: string, userId: string) {
  const ownersOnly = (name: CollectionName) =>
    collectionRef(studioId, name).where('ownersOnly', '==', true);
  const without = FieldValue.arrayRemove(userId);

  await Promise.all([
    drainQuery(ownersOnly('conversations').where('participantIds', 'array-contains', userId), {
      participantIds: without,
    }),
    drainQuery(ownersOnly('actions').where('readerIds', 'array-contains', userId), {
      readerIds: without,
      approverIds: without,
    }),
    drainQuery(ownersOnly('notifications').where('userId', '==', userId), 'delete'),
    drainQuery(collectionRef(studioId, 'invites').where('invitedBy', '==', userId), 'delete'),
  ]);
}
