import { getFirestore } from 'firebase-admin/firestore';

import { linksTo, titleOf } from '@domain/collections';
import type { CallInput } from '@domain/contracts/calls';
import { Refusal } from '@domain/contracts/errors';
import { isImportUndoable } from '@domain/rules/import';
import type { Change } from '@domain/schemas/action';
import type { CrmList } from '@domain/schemas/crm';
import { type AnyRecord, edit, writeChanges } from '@server/services/actions/changes';
import {
  isAsImported,
  type JournalEntry,
  journalRef,
  readCurrent,
  readJournalPage,
} from '@server/services/import/journal';
import { collectionRef, findRecord, listRecords, touched } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

/** A record goes before those that it links to, which are then free to go. */
const UNDO_ORDER: CrmList[] = ['leads', 'deals', 'contacts'];

async function findLinkedIds(context: StudioContext, collection: CrmList) {
  const ids = await Promise.all(
    linksTo(collection).map(async ({ from, field }) => {
      const linking: AnyRecord[] = await listRecords(context, from, (query) =>
        query.where(field, '>', ''),
      );
      return linking.map((record) => record[field]);
    }),
  );
  return new Set(ids.flat());
}

/** Takes back one batch, and returns the names of the records that have to stay. */
function undoEntries(context: StudioContext, entries: JournalEntry[], linkedIds: Set<unknown>) {
  return getFirestore().runTransaction(async (transaction) => {
    const current = await readCurrent({ ...context, transaction }, entries);
    const changes: Change[] = [];
    const kept: string[] = [];

    for (const entry of entries) {
      const { collection, id, isNew, blanks } = entry;
      const record = current.get(id);
      if (!record) continue;

      const change = edit(collection, record, blanks);
      const isUntouched = record.ownerId === context.me.id && isAsImported(record, entry);
      if (!isUntouched || (isNew && linkedIds.has(id))) kept.push(titleOf(collection, record));
      else changes.push(isNew ? { ...change, after: null } : change);
    }
    writeChanges({ ...context, transaction }, changes);
    return kept;
  });
}

/** Deletes what an import added and empties what it filled in, but for what has been worked on since. */
export async function undoImport(context: StudioContext, { importId }: CallInput<'undoImport'>) {
  const { studio, me, ports } = context;
  const record = await findRecord(context, 'imports', importId);
  if (record?.userId !== me.id)
    throw new Refusal('not-found', 'That import does not exist, or is not yours.');
  if (record.state === 'undone') return { kept: [] };
  if (!isImportUndoable(record, ports.now()))
    throw new Refusal('failed-precondition', 'This import cannot be undone now.');

  const { docs } = await journalRef(studio.id, importId).get();
  const pages = docs.map((page) => readJournalPage(page.get('entries')));
  const kept: string[] = [];

  for (const collection of UNDO_ORDER) {
    const batches = pages
      .map((entries) => entries.filter((entry) => entry.collection === collection))
      .filter((entries) => entries.length > 0);
    if (batches.length === 0) continue;

    const linkedIds = await findLinkedIds(context, collection);
    for (const entries of batches) kept.push(...(await undoEntries(context, entries, linkedIds)));
  }

  await collectionRef(studio.id, 'imports')
    .doc(importId)
    .update({ state: 'undone', ...touched() });
  return { kept };
}
