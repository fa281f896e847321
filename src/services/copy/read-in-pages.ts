import { collection, documentId, limit, orderBy, query, startAfter } from 'firebase/firestore/lite';

import { firebase } from '@/services/firebase/client';
import { readPage } from '@/services/firebase/read-page';
import type { StoredDocument } from '@domain/stored-record';

const PAGE_SIZE = 200;

/** A whole collection, by id, since a batch shares one timestamp and paging by time would drop records. */
export async function readInPages(
  path: string,
  signal: AbortSignal,
  onPage: (page: StoredDocument[]) => void,
) {
  const first = query(collection(firebase().liteDb, path), orderBy(documentId()), limit(PAGE_SIZE));
  let page = first;
  while (!signal.aborted) {
    const documents = await readPage(page);
    if (!signal.aborted) onPage(documents);
    if (documents.length < PAGE_SIZE) return;
    page = query(first, startAfter(documents.at(-1)));
  }
}
