import { FieldValue } from 'firebase-admin/firestore';

import type { CollectionName } from '@domain/collections';
import type { ActionOutcome } from '@domain/contracts/core';
import { recordPath } from '@domain/contracts/paths';
import { UNDO_WINDOW_MS } from '@domain/rules/undo';
import type { Change } from '@domain/schemas/action';
import { writeChanges } from '@server/services/actions/changes';
import type { Plan, PlanContext } from '@server/services/actions/kind';
import { notify } from '@server/services/notifications/notify';

export function outcomeOf({
  id,
  title,
  state,
  targetId,
  approverIds,
  error,
  reversible,
}: ActionOutcome): ActionOutcome {
  return { id, title, state, targetId, approverIds, error, reversible };
}

/** Writes a plan, tells those whose records it touched, and returns the action's new fields. */
export function executePlan(
  context: PlanContext,
  plan: Plan,
  reversible: boolean,
  approverId?: string,
) {
  const { transaction, studio, me, ports, actionId } = context;
  const { changes = [] } = plan;
  writeChanges(context, changes);
  plan.commit?.();

  const unaware = (ids: unknown[]) =>
    ids.filter((id): id is string => typeof id === 'string' && id !== me.id && id !== approverId);

  notify(transaction, context, unaware(changes.map((change) => change.ownerId)), {
    type: 'changed',
    title: `${me.name} changed a record of yours`,
    body: plan.title,
    targetPath: recordPath(studio.id, 'actions', actionId),
  });
  for (const ownerId of new Set(unaware(changes.map(({ after }) => after?.ownerId)))) {
    const [first, ...others] = changes.filter(({ after }) => after?.ownerId === ownerId) as [
      Change,
      ...Change[],
    ];
    notify(transaction, context, [ownerId], {
      type: 'assigned',
      title: `${me.name} assigned ${others.length > 0 ? `${others.length + 1} records` : 'a record'} to you`,
      body: plan.title,
      targetPath: recordPath(studio.id, first.collection as CollectionName, first.id),
    });
  }

  return {
    state: 'executed' as const,
    executedAt: FieldValue.serverTimestamp(),
    undoUntil: reversible ? ports.now() + UNDO_WINDOW_MS : null,
  };
}
