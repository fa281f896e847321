import { type CollectionName, specOf } from '@domain/collections';
import { Refusal } from '@domain/contracts/errors';
import type { Action, Change } from '@domain/schemas/action';
import { brokenLinks } from '@server/services/actions/changes';
import type { PlanContext } from '@server/services/actions/kind';
import { findRecord } from '@server/services/store/records';

async function isAsLeft(context: PlanContext, action: Action, change: Change) {
  const collection = change.collection as CollectionName;
  if (!change.after)
    return (await brokenLinks(context, collection, change.before ?? {})).length === 0;

  // An action and its changes are written together, so they share a timestamp.
  const record = await findRecord(context, collection, change.id);
  return record !== null && record.updatedAt <= (action.executedAt ?? 0);
}

/** "Undo anyway" could unissue an invoice, alter locked hours or lose a later payment. */
export async function refuseUndoAfterChange(context: PlanContext, action: Action) {
  const checks = await Promise.all(
    action.inversePayload.map((change) => isAsLeft(context, action, change)),
  );
  const changed = action.inversePayload[checks.indexOf(false)];
  if (!changed) return;

  const { noun } = specOf(changed.collection as CollectionName);
  throw new Refusal(
    'failed-precondition',
    `The ${noun} has changed since, so this can no longer be undone.`,
  );
}
