import { drainQuery } from '@server/services/store/drain-query';
import { collectionRef } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

export async function markAllRead({ studio, me }: StudioContext) {
  const mine = collectionRef(studio.id, 'notifications').where('userId', '==', me.id);
  await drainQuery(mine.where('read', '==', false), { read: true });
}
