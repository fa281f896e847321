import { createHash } from 'node:crypto';

import type { Change, FieldValues } from '@domain/schemas/action';
import type { CrmList } from '@domain/schemas/crm';
import type { AnyRecord } from '@server/services/actions/changes';
import { collectionRef, type Scope, toRecord } from '@server/services/store/records';

/** One write of an import. It holds no content, so deleting a record leaves none behind here. */
export type JournalEntry = {
  collection: CrmList;
  id: string;
  isNew: boolean;
  /** Each field that was written, with the blank that it held. */
  blanks: FieldValues;
  fingerprint: string;
};

/** One page for each batch, stored with it. No client can read it. */
export function journalRef(studioId: string, importId: string) {
  return collectionRef(studioId, 'imports').doc(importId).collection('journal');
}

function fingerprintOf(record: FieldValues, fields: string[]) {
  const values = fields.toSorted().map((field) => record[field]);
  return createHash('sha256').update(JSON.stringify(values)).digest('base64url');
}

/** As text, so that the database does not index every field of every entry. */
export function writeJournalPage(changes: Change[]) {
  const entries = changes.map(({ collection, id, before, after }): JournalEntry => {
    const fields = Object.keys(after ?? {});
    return {
      collection: collection as CrmList,
      id,
      isNew: !before,
      blanks: before ?? Object.fromEntries(fields.map((field) => [field, null])),
      fingerprint: fingerprintOf(after ?? {}, fields),
    };
  });
  return JSON.stringify(entries);
}

export function readJournalPage(page: string) {
  return JSON.parse(page) as JournalEntry[];
}

export function isAsImported(record: FieldValues, { blanks, fingerprint }: JournalEntry) {
  return fingerprintOf(record, Object.keys(blanks)) === fingerprint;
}

/** The records as they are now, by id, in one read. Deleted ones are left out. */
export async function readCurrent(
  { studio, transaction }: Required<Scope>,
  refs: { collection: string; id: string }[],
) {
  const documents =
    refs.length === 0
      ? []
      : await transaction.getAll(
          ...refs.map(({ collection, id }) =>
            collectionRef(studio.id, collection as CrmList).doc(id),
          ),
        );
  const records = documents.flatMap(
    (document): AnyRecord | [] => toRecord(document.ref.parent.id as CrmList, document) ?? [],
  );
  return new Map(records.map((record) => [record.id, record]));
}
