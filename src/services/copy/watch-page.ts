import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type WhereFilterOp,
} from 'firebase/firestore';

import { firebase } from '@/services/firebase/client';
import { type CollectionName, collectionPath, type RecordOf, specOf } from '@domain/collections';
import { readStored } from '@domain/stored-record';

export type PageQuery = {
  parentId?: string;
  where?: [field: string, operator: WhereFilterOp, value: unknown][];
  /** Highest first; `createdAt` unless given. */
  newestBy?: string;
};

type PageWatcher<N extends CollectionName> = {
  /** `isConfirmed` is false while one's own write is among the records and still on its way. */
  onValue: (records: RecordOf<N>[], isFull: boolean, isConfirmed: boolean) => void;
  onError: (error: Error) => void;
};

/** Watches the newest `size` records. A record that did not change keeps its identity. */
export function watchPage<N extends CollectionName>(
  studioId: string,
  name: N,
  page: PageQuery,
  size: number,
  { onValue, onError }: PageWatcher<N>,
) {
  const byId = new Map<string, RecordOf<N> | null>();
  let hasAnswered = false;

  return onSnapshot(
    query(
      collection(firebase().db, collectionPath(studioId, name, page.parentId)),
      ...(page.where ?? []).map((filter) => where(...filter)),
      orderBy(page.newestBy ?? 'createdAt', 'desc'),
      limit(size),
    ),
    { includeMetadataChanges: true },
    (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        const document = { id: doc.id, data: () => doc.data({ serverTimestamps: 'estimate' }) };
        if (type === 'removed') byId.delete(doc.id);
        else byId.set(doc.id, readStored(specOf(name).schema, document) as RecordOf<N> | null);
      }

      // Until the server answers, the SDK offers whatever it happens to hold, often nothing.
      const { fromCache, hasPendingWrites } = snapshot.metadata;
      hasAnswered ||= !fromCache;
      if (!hasAnswered) return;

      const records = snapshot.docs.map(({ id }) => byId.get(id)).filter(Boolean) as RecordOf<N>[];
      onValue(records, snapshot.size === size, !fromCache && !hasPendingWrites);
    },
    onError,
  );
}
