import { getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { isOfferedUndo, isUndoable } from '@domain/rules/undo';
import { requireFewChanges, writeChanges } from '@server/services/actions/changes';
import { readAction } from '@server/services/actions/decide-action';
import { invertChange } from '@server/services/actions/invert-change';
import { resolveKind } from '@server/services/actions/registry';
import { collectionRef, touched } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

export function undoAction(
  studioContext: StudioContext,
  { actionId, anyway }: { actionId: string; anyway: boolean },
) {
  return getFirestore().runTransaction(async (transaction): Promise<{ conflicts: string[] }> => {
    const context = { ...studioContext, transaction, actionId };
    const action = await readAction(context, actionId);
    if (action.state === 'undone') return { conflicts: [] };
    if (!isUndoable(action, context.ports.now()))
      throw new Refusal('failed-precondition', 'This can no longer be undone.');
    if (!isOfferedUndo(action, context.me.id))
      throw new Refusal('permission-denied', 'This is not yours to undo.');

    await resolveKind(action.kind, action.payload).kind.guardUndo?.(context, action);

    const inversions = await Promise.all(
      action.inversePayload.map((change) => invertChange(context, change, action.inversePayload)),
    );
    const conflicts = inversions.flatMap((inversion) => inversion.conflicts);
    if (conflicts.length > 0 && !anyway) return { conflicts };

    // Deletes go last, so that unlinking a record which also goes leaves nothing on its tombstone.
    const changes = inversions
      .flatMap((inversion) => inversion.changes)
      .sort((a, b) => Number(!a.after) - Number(!b.after));
    requireFewChanges(changes);
    writeChanges(context, changes);
    transaction.update(collectionRef(context.studio.id, 'actions').doc(actionId), {
      state: 'undone',
      ...touched(),
    });
    return { conflicts: [] };
  });
}
