import { type CollectionName, specOf, titleOf } from '@domain/collections';
import { sentenceCase } from '@domain/rules/words';
import type { Change, FieldValues, PreviewRow } from '@domain/schemas/action';
import { findRecord, type Scope } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

type PreviewContext = Scope & Pick<StudioContext, 'members'>;

/** A card's rows, by label. One with nothing to say is left out. */
export function factRows(facts: Record<string, string | null | undefined>): PreviewRow[] {
  return Object.entries(facts).flatMap(([label, after]) =>
    after ? [{ label, before: null, after }] : [],
  );
}

/** The fields of a collection that people see, in the order that cards list them. */
export function fieldLabels(collection: CollectionName): Record<string, string> {
  return { ...specOf(collection).editable?.labels, ownerId: 'Owner' };
}

/** A field's value in words. `siblings` may hold the creation of a record that it links to. */
export async function describeField(
  context: PreviewContext,
  collection: CollectionName,
  record: FieldValues,
  field: string,
  siblings: Change[] = [],
) {
  const { editable, links } = specOf(collection);
  const value = record[field];
  if (field === 'ownerId') return context.members.find(({ id }) => id === value)?.name ?? '';

  const format = editable?.formats?.[field];
  if (format) return format(record as never);

  const to = links?.find((link) => link.field === field)?.to as CollectionName | undefined;
  if (!to || typeof value !== 'string') return String(value ?? '');

  const target =
    (await findRecord(context, to, value)) ??
    siblings.find((change) => change.collection === to && change.id === value)?.after;
  return target ? titleOf(to, target) : '';
}

async function previewChange(
  context: PreviewContext,
  change: Change,
  changes: Change[],
): Promise<PreviewRow[]> {
  const collection = change.collection as CollectionName;
  const { noun } = specOf(collection);
  const { before, after } = change;
  if (!after)
    return [{ label: `Deletes ${noun}`, before: null, after: titleOf(collection, before ?? {}) }];

  const current = before && (await findRecord(context, collection, change.id));
  if (change.ownerId === null) {
    const unlinks = current && Object.values(after).every((value) => value === null);
    return unlinks
      ? [{ label: `Unlinks ${noun}`, before: null, after: titleOf(collection, current) }]
      : [];
  }

  const spansRecords = changes.some((other) => other !== change && other.ownerId !== null);
  const rows: PreviewRow[] = [];
  for (const [field, label] of Object.entries(fieldLabels(collection))) {
    if (!(field in after) || (field === 'ownerId' && after.ownerId === change.ownerId)) continue;

    const row = {
      label: spansRecords ? sentenceCase(`${noun} ${label.toLowerCase()}`) : label,
      before: current && (await describeField(context, collection, current, field)),
      after: await describeField(context, collection, { ...current, ...after }, field, changes),
    };
    if (current || row.after) rows.push(row);
  }
  return rows;
}

/** Before and after for each field, as the card shows them. */
export async function previewChanges(context: PreviewContext, changes: Change[]) {
  const rows = await Promise.all(changes.map((change) => previewChange(context, change, changes)));
  return rows.flat();
}
