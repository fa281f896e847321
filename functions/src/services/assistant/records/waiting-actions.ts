import type { Turn } from '@server/services/assistant/turn';
import { listRecords } from '@server/services/store/records';

const WAITING_MAX = 100;

/** The newest proposals that the asker can approve. */
export async function findWaitingActions(turn: Turn) {
  const visible = await listRecords(turn, 'actions', (query) =>
    query
      .where('readerIds', 'array-contains', turn.me.id)
      .where('state', '==', 'proposed')
      .orderBy('createdAt', 'desc')
      .limit(WAITING_MAX),
  );
  return visible.filter(({ approverIds }) => approverIds.includes(turn.me.id));
}
