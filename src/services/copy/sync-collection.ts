import { readWhole } from '@/services/copy/read-in-pages';
import type { CollectionCopy } from '@/services/copy/saved-collection';
import { takeCursor } from '@/services/copy/sync-cursor';
import { watchChanges } from '@/services/copy/watch-changes';
import { collectionPath, specOf, type WholeCollection } from '@domain/collections';
import { readStored, type StoredDocument } from '@domain/stored-record';

type Identified = { id: string };

type CollectionSync = {
  studioId: string;
  name: WholeCollection;
  saved: CollectionCopy<Identified> | null;
  signal: AbortSignal;
  /** During a first sync: how many records have arrived. */
  onProgress: (count: number) => void;
  /** The whole collection as the server has confirmed it. */
  onCopy: (copy: CollectionCopy<Identified>) => void;
};

/** Keeps one collection whole until `signal` aborts. Rejects if the server refuses or a page is cut off. */
export async function syncCollection({
  studioId,
  name,
  saved,
  signal,
  onProgress,
  onCopy,
}: CollectionSync) {
  const path = collectionPath(studioId, name);
  const cursorMs = await takeCursor();

  // Members are few and decide what the app shows, so they are always listened to whole.
  const known = name === 'members' ? { records: [], cursorMs: 0 } : saved;
  const byId = new Map(known?.records.map((record) => [record.id, record]));
  let records = known?.records;

  function absorb(documents: StoredDocument[]) {
    for (const document of documents) {
      const record = readStored(specOf(name).schema, document);
      if (record) byId.set(document.id, record);
      else byId.delete(document.id);
      records = undefined;
    }
  }

  function absorbFirst(page: StoredDocument[]) {
    absorb(page);
    onProgress(byId.size);
  }

  if (!known) await readWhole({ path, signal, onPage: absorbFirst });
  if (signal.aborted) return;

  await watchChanges({
    path,
    sinceMs: known?.cursorMs ?? cursorMs,
    signal,
    onPage: absorb,
    onCaughtUp: () => onCopy({ records: (records ??= [...byId.values()]), cursorMs }),
  });
}
