import { decideApproval } from '@domain/rules/approval';
import { changedFields } from '@domain/rules/undo';
import type { Action } from '@domain/schemas/action';
import type { Autonomy, Member } from '@domain/schemas/studio';

function ended(reason: string): Partial<Action> {
  return { state: 'failed', error: `${reason}, so this was not carried out.` };
}

/** What must change on a waiting proposal, given who is in the studio now. Empty where nothing does. */
export function reviseProposal(
  action: Action,
  members: readonly Member[],
  autonomy: Autonomy,
): Partial<Action> {
  const requester = members.find(({ id }) => id === action.requesterId);
  if (!requester?.active) return ended('The person who asked has left the studio');
  if (action.ownersOnly && requester.role !== 'owner')
    return ended(`${requester.name} is no longer a studio owner`);

  if (!action.external) {
    const leaver = members.find(({ id, active }) => !active && action.approverIds.includes(id));
    return leaver ? ended(`${leaver.name} left the studio before deciding`) : {};
  }

  const { approverIds } = decideApproval({
    ...action,
    autonomy,
    requester,
    members,
    origin: 'assistant',
    inBulk: false,
    changes: action.inversePayload,
  });
  const readerIds = [...new Set([...action.readerIds, ...approverIds])];
  return changedFields(action, { approverIds, readerIds });
}
