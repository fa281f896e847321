import { type CollectionName, linksTo, specOf, titleOf } from '@domain/collections';
import { Refusal } from '@domain/contracts/errors';
import { ACTION_MAX_CHANGES } from '@domain/limits';
import { changedFields } from '@domain/rules/undo';
import { plural } from '@domain/rules/words';
import type { Change, FieldValues } from '@domain/schemas/action';
import type { PlanContext } from '@server/services/actions/kind';
import {
  collectionRef,
  created,
  findRecord,
  listRecords,
  type Scope,
  tombstone,
  touched,
} from '@server/services/store/records';

export type AnyRecord = FieldValues & { id: string; ownerId?: string };

export function creation(
  { me }: PlanContext,
  collection: CollectionName,
  id: string,
  fields: FieldValues,
): Change {
  return {
    collection,
    id,
    ownerId: me.id,
    before: null,
    after: { ownerId: me.id, createdBy: me.id, ...fields },
  };
}

/** Holds only the fields that really differ, so that Undo restores only those. */
export function edit(collection: CollectionName, record: AnyRecord, fields: FieldValues): Change {
  const after = changedFields(record, fields);
  const before = Object.fromEntries(
    Object.keys(after).map((field) => [field, record[field] ?? null]),
  );
  return { collection, id: record.id, ownerId: record.ownerId ?? null, before, after };
}

/** The same change as the server's own upkeep of links, which needs nobody's approval. */
function asUpkeep(change: Change): Change {
  return { ...change, ownerId: null };
}

/** The delete, followed by what it does to each record that links to this one. */
export async function deletion(
  scope: Scope,
  collection: CollectionName,
  record: AnyRecord,
): Promise<Change[]> {
  const { id, updatedAt: _updatedAt, ...before } = record;
  const changes: Change[] = [
    { collection, id, ownerId: record.ownerId ?? null, before, after: null },
  ];

  for (const { from, field, onDelete } of linksTo(collection)) {
    const most = onDelete === 'refuse' ? 1 : ACTION_MAX_CHANGES;
    const linked: AnyRecord[] = await listRecords(scope, from, (query) =>
      query.where(field, '==', id).limit(most),
    );

    for (const other of linked) {
      if (onDelete === 'refuse') {
        // Worded alike for every such link, since the asker may not be allowed to know which it is.
        const reason = `${titleOf(collection, record)} has history that must be kept, so it cannot be deleted.`;
        throw new Refusal('failed-precondition', `${reason} Archive it instead.`);
      }
      if (onDelete === 'delete' && other.ownerId && other.ownerId !== record.ownerId) {
        const reason = `${titleOf(collection, record)} has ${plural(specOf(from).noun)} that belong to colleagues`;
        throw new Refusal(
          'failed-precondition',
          `${reason}, so it cannot be deleted. Archive it instead.`,
        );
      }
      const effects =
        onDelete === 'unlink'
          ? [edit(from, other, { [field]: null })]
          : await deletion(scope, from, other);
      changes.push(...effects.map(asUpkeep));
    }
  }
  return changes;
}

export function requireFewChanges(changes: Change[]) {
  if (changes.length <= ACTION_MAX_CHANGES) return;
  throw new Refusal(
    'resource-exhausted',
    `This would change more than ${ACTION_MAX_CHANGES} records at once. Remove some of the linked records first.`,
  );
}

/** The links among `fields` that point at a record which is not there. */
export async function brokenLinks(scope: Scope, collection: CollectionName, fields: FieldValues) {
  const links = (specOf(collection).links ?? []).filter(
    (link) => typeof fields[link.field] === 'string',
  );
  const targets = await Promise.all(
    links.map((link) => findRecord(scope, link.to as CollectionName, String(fields[link.field]))),
  );
  return links.filter((_link, index) => !targets[index]);
}

export function writeChanges(
  { studio, transaction, ports }: Omit<PlanContext, 'actionId'>,
  changes: Change[],
) {
  for (const { collection, id, before, after } of changes) {
    const ref = collectionRef(studio.id, collection as CollectionName).doc(id);
    if (!after) transaction.set(ref, tombstone());
    else if (before) transaction.update(ref, { ...after, ...touched() });
    // A record that Undo brings back keeps its first date.
    else transaction.set(ref, { ...after, ...created(Number(after.createdAt ?? ports.now())) });
  }
}
