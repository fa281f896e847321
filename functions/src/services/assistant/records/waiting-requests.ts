import type { Query } from 'firebase-admin/firestore';

import { requestsToApprove } from '@domain/queries/approvals';
import type { Turn } from '@server/services/assistant/turn';
import { listRecords } from '@server/services/store/records';

const WAITING_MAX = 100;

const newest = (query: Query) => query.orderBy('createdAt', 'desc').limit(WAITING_MAX);

/** The newest proposals and marketing pieces that the asker can approve. */
export async function findWaitingRequests(turn: Turn) {
  const [actions, pieces] = await Promise.all([
    listRecords(turn, 'actions', (query) =>
      newest(
        query.where('readerIds', 'array-contains', turn.me.id).where('state', '==', 'proposed'),
      ),
    ),
    listRecords(turn, 'marketingPieces', (query) =>
      newest(query.where('awaitsApproval', '==', true)),
    ),
  ]);
  return requestsToApprove([...actions, ...pieces], turn.me);
}
