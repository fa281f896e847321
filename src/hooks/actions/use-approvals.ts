import { usePendingActions } from '@/hooks/actions/use-pending-actions';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import type { Action } from '@domain/schemas/action';
import type { Piece } from '@domain/schemas/marketing';

export type ApprovalRequest = Action | Piece;

const newestFirst = (requests: ApprovalRequest[]) =>
  requests.sort((a, b) => b.updatedAt - a.updatedAt);

/** The actions and marketing pieces that wait on or for the user. `mine` are theirs to approve. */
export function useApprovals() {
  const { me, isStudioOwner } = useStudio();
  const actions = usePendingActions();
  const asked = usePagedRecords('marketingPieces', { where: [['awaitsApproval', '==', true]] });
  // A piece that was edited since is still stored as waiting, but reads as a draft.
  const pieces = asked.records.filter(
    (piece) => piece.awaitsApproval && (isStudioOwner || piece.ownerId === me.id),
  );

  return {
    records: newestFirst([...actions.records, ...pieces]),
    mine: newestFirst([...actions.mine, ...(isStudioOwner ? pieces : [])]),
    load: actions.load,
    loadMore() {
      actions.loadMore();
      asked.loadMore();
    },
  };
}
