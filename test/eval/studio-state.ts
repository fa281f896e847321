import isEqual from 'fast-deep-equal';
import { getFirestore } from 'firebase-admin/firestore';

import { type CollectionName, titleOf } from '@domain/collections';
import { dayIn } from '@domain/rules/dates';
import { toMajorText } from '@domain/rules/money';
import type { FieldValues } from '@domain/schemas/action';
import { created, listRecords, studioRef, tombstone } from '@server/services/store/records';
import type { Case, Setting } from '@test/eval/case-file';

/** Every collection that an action can write. */
const WATCHED: CollectionName[] = [
  'members',
  'leads',
  'contacts',
  'deals',
  'projects',
  'deadlines',
  'documents',
  'notes',
  'assets',
  'timeEntries',
  'invoices',
  'payments',
];
const AMOUNT_FIELDS = ['value', 'amount', 'paid'];

export type StudioState = Map<string, { collection: CollectionName; record: FieldValues }>;
export type RecordChange = Omit<Case['changes'][number], 'has'> & { record: FieldValues };

export async function readState(studioId: string): Promise<StudioState> {
  const lists = WATCHED.map(async (collection) => {
    const records = await listRecords({ studio: { id: studioId } }, collection);
    return records.map(
      ({ updatedAt: _updatedAt, ...record }) =>
        [`${collection}/${record.id}`, { collection, record }] as const,
    );
  });
  return new Map((await Promise.all(lists)).flat());
}

/** A record as a case file writes it: links and owners by name, amounts in whole units before tax. */
function asInFile(record: FieldValues, titles: Map<unknown, string>, setting: Setting) {
  const stored: FieldValues = { ...record, amount: record.net ?? record.amount };
  const links = Object.keys(record).filter((field) => field.endsWith('Id'));
  const amounts = AMOUNT_FIELDS.filter((field) => typeof stored[field] === 'number');
  const whole = (minor: unknown) => Number(toMajorText(Number(minor), String(record.currency)));

  return {
    ...record,
    ...Object.fromEntries(links.map((id) => [id.slice(0, -2), titles.get(record[id]) ?? null])),
    ...Object.fromEntries(amounts.map((field) => [field, whole(stored[field])])),
    created: dayIn(setting.timeZone, Number(record.createdAt)),
    issued: record.issuedOn,
  };
}

/** Each record that differs: as it is now or, if it is gone, as it was. */
export function changesBetween(before: StudioState, after: StudioState, setting: Setting) {
  const all = new Map([...before, ...after]);
  const titles = new Map(
    [...all.values()].map(({ collection, record }) => [record.id, titleOf(collection, record)]),
  );

  return [...all].flatMap(([key, { collection, record }]): RecordChange[] => {
    if (isEqual(before.get(key), after.get(key))) return [];
    const op = before.has(key) ? (after.has(key) ? 'update' : 'delete') : 'create';
    return [{ in: collection, op, record: asInFile(record, titles, setting) }];
  });
}

/** Puts back each record that differs, and removes the actions that were made meanwhile. */
export async function restoreState(
  studioId: string,
  before: StudioState,
  after: StudioState,
  actions: { id: string }[],
) {
  const refOf = (key: string) => getFirestore().doc(`${studioRef(studioId).path}/${key}`);
  const batch = getFirestore().batch();

  for (const key of after.keys()) if (!before.has(key)) batch.set(refOf(key), tombstone());
  for (const [key, entry] of before) {
    const { id: _id, createdAt, ...fields } = entry.record;
    if (!isEqual(entry, after.get(key)))
      batch.set(refOf(key), { ...fields, ...created(Number(createdAt)) });
  }
  for (const { id } of actions) batch.delete(refOf(`actions/${id}`));
  await batch.commit();
}
