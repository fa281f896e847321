import { showErrorToast, showToast } from '@/services/feedback/toast';
import { findInCopy } from '@/stores/copy-store';
import { askToConfirm } from '@/stores/dialog-store';
import { call } from '@/stores/server-calls';
import type { ActionOutcome } from '@domain/contracts/core';

/** Undoes an action, asking first if that would overwrite a later change. */
export async function undoWithCare(actionId: string) {
  const { conflicts } = await call('undoAction', { actionId });
  if (conflicts.length > 0) {
    const message = `${conflicts.join('\n')}\n\nUndo would overwrite that.`;
    if (
      !(await askToConfirm({
        title: 'This has changed since',
        message,
        confirmLabel: 'Undo anyway',
        isDestructive: true,
      }))
    )
      return;
    await call('undoAction', { actionId, anyway: true });
  }
  showToast('The change was taken back');
}

export function approverNames(approverIds: string[]) {
  return approverIds.map((id) => findInCopy('members', id)?.name ?? 'a colleague').join(' or ');
}

/** Says what became of a screen's action: done, with Undo, or waiting for someone. */
export function announceOutcome(outcome: ActionOutcome, doneMessage: string) {
  if (outcome.state === 'proposed')
    return showToast(`Sent to ${approverNames(outcome.approverIds)} for approval`);

  const undo = {
    label: 'Undo',
    onPress: () => void undoWithCare(outcome.id).catch(showErrorToast),
  };
  showToast(doneMessage, outcome.reversible ? undo : undefined);
}
