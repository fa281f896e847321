import { collection, onSnapshot, query, Timestamp, where } from 'firebase/firestore';

import { readInPages } from '@/services/copy/read-in-pages';
import type { CollectionCopy } from '@/services/copy/saved-collection';
import { takeCursor } from '@/services/copy/sync-cursor';
import { firebase } from '@/services/firebase/client';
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

/** Keeps one collection whole until `signal` aborts. Rejects if the server refuses or a first sync is cut off. */
export async function syncCollection({
  studioId,
  name,
  saved,
  signal,
  onProgress,
  onCopy,
}: CollectionSync) {
  const path = collectionPath(studioId, name);
  const source = collection(firebase().db, path);
  const cursorMs = await takeCursor();

  // Members are few and decide what the app shows, so they are always read whole.
  const isReadWhole = name === 'members';
  const byId = new Map(isReadWhole ? [] : saved?.records.map((record) => [record.id, record]));
  let records = isReadWhole ? undefined : saved?.records;

  function absorb(documents: StoredDocument[]) {
    for (const document of documents) {
      const record = readStored(specOf(name).schema, document);
      if (record) byId.set(document.id, record);
      else byId.delete(document.id);
      records = undefined;
    }
  }

  if (!saved && !isReadWhole) {
    await readInPages(path, signal, (page) => {
      absorb(page);
      onProgress(byId.size);
    });
  }
  if (signal.aborted) return;

  const since = Timestamp.fromMillis(saved?.cursorMs ?? cursorMs);
  let hasAnswered = false;

  await new Promise<void>((resolve, reject) => {
    const stop = onSnapshot(
      isReadWhole ? source : query(source, where('updatedAt', '>', since)),
      { includeMetadataChanges: true },
      (snapshot) => {
        // One's own edit leaves the query as `removed` until the server has given it a time.
        const confirmed = snapshot
          .docChanges({ includeMetadataChanges: true })
          .filter(({ type, doc }) => type !== 'removed' && !doc.metadata.hasPendingWrites);
        absorb(confirmed.map(({ doc }) => doc));

        const isNews = hasAnswered ? confirmed.length > 0 : !snapshot.metadata.fromCache;
        if (!isNews) return;
        hasAnswered = true;
        records ??= [...byId.values()];
        onCopy({ records, cursorMs });
      },
      reject,
    );
    signal.addEventListener('abort', () => {
      stop();
      resolve();
    });
  });
}
