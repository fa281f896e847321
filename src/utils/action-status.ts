import type { IconName } from '@/constants/icons';
import type { Accent } from '@/constants/theme';
import type { Action, ActionState } from '@domain/schemas/action';

/** A mail that is still only claimed after this long has lost its sender. */
const SENDING_MAX_MS = 5 * 60_000;

type Status = { label: string; accent: Accent; icon: IconName; problem?: string | null };

const STATUSES: Record<ActionState, Status> = {
  proposed: { label: 'Needs approval', accent: 'gold', icon: 'hand-left-outline' },
  approved: { label: 'Sending', accent: 'sky', icon: 'paper-plane-outline' },
  executed: { label: 'Done', accent: 'teal', icon: 'checkmark-outline' },
  rejected: { label: 'Rejected', accent: 'soft', icon: 'close-outline' },
  undone: { label: 'Undone', accent: 'soft', icon: 'arrow-undo-outline' },
  failed: { label: 'Failed', accent: 'red', icon: 'alert-outline' },
};

export function actionStatus(action: Action, nowMs: number): Status {
  const { state } = action;
  const status = { ...STATUSES[state], problem: action.error };

  if (state === 'executed' && action.external) return { ...status, label: 'Sent' };
  if (state === 'rejected' && !action.approverIds.includes(action.decidedBy ?? ''))
    return { ...status, label: 'Withdrawn' };
  if (state === 'approved' && nowMs - action.updatedAt > SENDING_MAX_MS) {
    return {
      ...STATUSES.failed,
      label: 'Outcome unknown',
      problem: 'This email may or may not have left. Lintel will not send it again by itself.',
    };
  }
  return status;
}
