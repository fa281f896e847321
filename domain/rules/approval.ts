import type { Change } from '@domain/schemas/action';
import type { Autonomy, Member } from '@domain/schemas/studio';

export type ApprovalCase = {
  autonomy: Autonomy;
  /** On a screen, the tap is the requester's own approval. */
  origin: 'screen' | 'assistant';
  requester: Member;
  members: readonly Member[];
  external: boolean;
  reversible: boolean;
  /** One of several actions made by the same request. */
  inBulk: boolean;
  changes: readonly Change[];
};

export function studioOwnerIds(members: readonly Member[]) {
  return members.filter((member) => member.active && member.role === 'owner').map(({ id }) => id);
}

/** Whether `actor` may make a change without its record's owner approving it now. */
export function isOwnChange(change: Change, actor: Member, members: readonly Member[]) {
  if (change.ownerId === null || change.ownerId === actor.id) return true;
  if (change.after === null) return false;
  if ('ownerId' in change.after) return actor.role === 'owner';
  return members.some(
    ({ id, active, acceptsEdits }) => id === change.ownerId && active && acceptsEdits,
  );
}

function requesterIsAsked({ autonomy, origin, reversible, inBulk, changes }: ApprovalCase) {
  if (origin === 'screen') return false;
  if (!reversible || autonomy === 'ask_all') return true;
  if (autonomy === 'auto_internal') return false;

  const deliberate = changes.filter((change) => change.ownerId !== null);
  return inBulk || deliberate.length > 1 || deliberate.some((change) => change.after === null);
}

/** Who may approve an action, and whether it waits for them. The strictest rule wins. */
export function decideApproval(action: ApprovalCase): { asks: boolean; approverIds: string[] } {
  const { requester, members, changes } = action;

  if (action.external) {
    const self = requester.maySendMail ? [requester.id] : [];
    return { asks: true, approverIds: [...new Set([...self, ...studioOwnerIds(members)])] };
  }

  const colleagueIds = changes.flatMap((change) =>
    change.ownerId === null || isOwnChange(change, requester, members) ? [] : [change.ownerId],
  );
  if (colleagueIds.length > 0) return { asks: true, approverIds: [...new Set(colleagueIds)] };

  return { asks: requesterIsAsked(action), approverIds: [requester.id] };
}
