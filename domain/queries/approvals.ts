import type { Action } from '@domain/schemas/action';
import type { Piece } from '@domain/schemas/marketing';
import type { Member } from '@domain/schemas/studio';

export type ApprovalRequest = Action | Piece;

export function requestsToApprove(waiting: ApprovalRequest[], me: Pick<Member, 'id' | 'role'>) {
  return waiting.filter((request) =>
    'approverIds' in request
      ? request.approverIds.includes(me.id)
      : request.awaitsApproval && me.role === 'owner',
  );
}
