import { usePendingActions } from '@/hooks/actions/use-pending-actions';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import { type ApprovalRequest, requestsToApprove } from '@domain/queries/approvals';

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
  const records = newestFirst([...actions.records, ...pieces]);

  return {
    records,
    mine: requestsToApprove(records, me),
    load: actions.load,
    loadMore() {
      actions.loadMore();
      asked.loadMore();
    },
  };
}
