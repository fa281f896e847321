import { randomUUID } from 'node:crypto';

import type { Change, FieldValues } from '@domain/schemas/action';
import type { CrmList } from '@domain/schemas/crm';
import { type AnyRecord, edit } from '@server/services/actions/changes';

export type Match<Fields> = {
  record: Fields & AnyRecord;
  isNew: boolean;
  /** The record's blank fields that the row has values for. */
  blanks: string[];
};

const isBlank = (value: unknown) => value === '' || value === null;

/**
 * Finds each row's record among those known and those that earlier rows made, and collects the
 * changes. A record is listed under all of its keys, and a row looks under its first.
 */
export function createMatcher<Fields extends FieldValues>(
  userId: string,
  collection: CrmList,
  known: readonly (Fields & AnyRecord)[],
  keysOf: (fields: Fields) => [string, ...string[]],
) {
  const byKey = new Map<string, (Fields & AnyRecord)[]>();
  const changes = new Map<string, Change>();

  function remember(record: Fields & AnyRecord) {
    for (const key of new Set(keysOf(record))) {
      if (!byKey.get(key)?.push(record)) byKey.set(key, [record]);
    }
  }
  known.forEach((record) => remember({ ...record }));

  const candidatesFor = (fields: Fields) => byKey.get(keysOf(fields)[0]) ?? [];

  function add(fields: Fields): Match<Fields> {
    const id = randomUUID();
    const after = { ...fields, ownerId: userId, createdBy: userId };
    const record = { ...after, id };
    changes.set(id, { collection, id, ownerId: userId, before: null, after });
    remember(record);
    return { record, isNew: true, blanks: [] };
  }

  function fill(record: AnyRecord, values: FieldValues) {
    const change = edit(collection, record, values);
    const earlier = changes.get(record.id) ?? change;
    changes.set(record.id, {
      ...change,
      before: earlier.before && { ...earlier.before, ...change.before },
      after: { ...earlier.after, ...change.after },
    });
    Object.assign(record, values);
  }

  /** Adds the row, or fills the blanks of its match if that is the importer's own. */
  function place(fields: Fields): Match<Fields> {
    const [match] = candidatesFor(fields)
      .map((record) => ({
        record,
        isNew: false,
        blanks: Object.keys(fields).filter((key) => isBlank(record[key]) && !isBlank(fields[key])),
      }))
      // Where one person is on file twice, the record that the row came from lacks nothing.
      .sort((a, b) => a.blanks.length - b.blanks.length);
    if (!match) return add(fields);

    if (match.blanks.length > 0 && match.record.ownerId === userId)
      fill(match.record, Object.fromEntries(match.blanks.map((key) => [key, fields[key]])));
    return match;
  }

  return { candidatesFor, place, changes: () => [...changes.values()] };
}
