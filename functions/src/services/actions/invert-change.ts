import { type CollectionName, specOf, titleOf } from '@domain/collections';
import { Refusal } from '@domain/contracts/errors';
import { isOwnChange } from '@domain/rules/approval';
import { changedFields } from '@domain/rules/undo';
import type { Change } from '@domain/schemas/action';
import { type AnyRecord, brokenLinks, deletion, edit } from '@server/services/actions/changes';
import type { PlanContext } from '@server/services/actions/kind';
import { describeField, fieldLabels } from '@server/services/actions/preview';
import { findRecord } from '@server/services/store/records';
import { findActiveMember } from '@server/services/studio/context';

/** `conflicts` names what has changed since the action, which undoing it would overwrite. */
type Inversion = { changes: Change[]; conflicts: string[] };

const NOTHING: Inversion = { changes: [], conflicts: [] };

function notYours(name: string) {
  return new Refusal(
    'permission-denied',
    `${name} belongs to a colleague, so only they can change it back.`,
  );
}

/** The values to put back, without a link to a record or an owner that has gone since. */
async function earlierValues(context: PlanContext, change: Change, siblings: Change[]) {
  const collection = change.collection as CollectionName;
  const values = { ...change.before };

  for (const { field, to, onDelete } of await brokenLinks(context, collection, values)) {
    const comesBack = siblings.some(
      (other) => !other.after && other.collection === to && other.id === values[field],
    );
    if (comesBack) continue;
    if (onDelete !== 'unlink') {
      const { noun } = specOf(to as CollectionName);
      throw new Refusal('not-found', `Its ${noun} has since been deleted. Undo that first.`);
    }
    values[field] = null;
  }
  if (typeof values.ownerId === 'string' && !findActiveMember(context.members, values.ownerId))
    values.ownerId = context.me.id;
  return values;
}

async function restore(
  context: PlanContext,
  change: Change,
  siblings: Change[],
): Promise<Inversion> {
  if (!isOwnChange(change, context.me, context.members))
    throw notYours(titleOf(change.collection as CollectionName, change.before ?? {}));

  const after = await earlierValues(context, change, siblings);
  return { changes: [{ ...change, before: null, after }], conflicts: [] };
}

function describeDrift(
  context: PlanContext,
  collection: CollectionName,
  record: AnyRecord,
  fields: string[],
) {
  const labels = fieldLabels(collection);
  return Promise.all(
    fields.map(async (field) => {
      const value = await describeField(context, collection, record, field);
      return `${labels[field] ?? 'A link'} of ${titleOf(collection, record)} is now ${value ? `“${value}”` : 'empty'}.`;
    }),
  );
}

/** What takes one change back, given the record as it is now. `me` is the person undoing. */
export async function invertChange(
  context: PlanContext,
  change: Change,
  siblings: Change[],
): Promise<Inversion> {
  if (!change.after) return restore(context, change, siblings);

  const collection = change.collection as CollectionName;
  const isUpkeep = change.ownerId === null;
  const record: AnyRecord | null = await findRecord(context, collection, change.id);
  if (!record) {
    if (isUpkeep || !change.before) return NOTHING;
    throw new Refusal('not-found', `That ${specOf(collection).noun} has since been deleted.`);
  }

  const drifted = Object.keys(changedFields(record, change.after));
  if (isUpkeep && drifted.length > 0) return NOTHING;

  const name = titleOf(collection, record);
  const inverse = { ...change, ownerId: record.ownerId ?? null, after: change.before };
  // Giving a record away can be taken back, but not over what its new owner has done with it.
  const takesBackGift =
    change.ownerId === context.me.id && 'ownerId' in change.after && drifted.length === 0;
  const isOwn = isOwnChange(inverse, context.me, context.members);
  if (!isUpkeep && !takesBackGift && !isOwn) throw notYours(name);

  const conflicts = await describeDrift(context, collection, record, drifted);
  if (change.before) {
    const values = await earlierValues(context, change, siblings);
    return { changes: [edit(collection, record, values)], conflicts };
  }

  const changes = await deletion(context, collection, record);
  const linkedSince = changes.some(
    (effect) =>
      !siblings.some(({ collection, id }) => collection === effect.collection && id === effect.id),
  );
  if (linkedSince && !isOwn) throw notYours(name);
  return {
    changes,
    conflicts: linkedSince
      ? [...conflicts, `Other records have since been linked to ${name}.`]
      : conflicts,
  };
}
