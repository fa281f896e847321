import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import { firebase } from '@/services/firebase/client';
import { readPage } from '@/services/firebase/read-page';
import type { StoredDocument } from '@domain/stored-record';

const PAGE_SIZE = 200;

/** From the listener or from a page. `get` spares converting the whole document. */
export type ReadDocument = StoredDocument & { get(field: string): unknown };

type Reading = { path: string; signal: AbortSignal; onPage: (page: ReadDocument[]) => void };

async function readInPages({ path, signal, onPage }: Reading, ...constraints: QueryConstraint[]) {
  const first = query(collection(firebase().liteDb, path), ...constraints, limit(PAGE_SIZE));
  let page = first;
  while (!signal.aborted) {
    const documents = await readPage(page);
    if (!signal.aborted) onPage(documents);
    if (documents.length < PAGE_SIZE) return;
    // A document, not a time, since a batch shares one timestamp.
    page = query(first, startAfter(documents.at(-1)));
  }
}

export function readWhole(reading: Reading) {
  return readInPages(reading, orderBy(documentId()));
}

export function readChanged(reading: Reading, afterMs: number, upToMs: number) {
  return readInPages(
    reading,
    where('updatedAt', '>', Timestamp.fromMillis(afterMs)),
    // A stored time is finer than a millisecond.
    where('updatedAt', '<', Timestamp.fromMillis(upToMs + 1)),
    orderBy('updatedAt'),
  );
}
