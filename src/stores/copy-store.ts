import { create } from 'zustand';

import type { RecordOf, WholeCollection } from '@domain/collections';
import type { Studio } from '@domain/schemas/studio';

type Identified = { id: string };

type CollectionState = {
  confirmed: readonly Identified[];
  /** One's own edits, shown until the server confirms or refuses them. */
  overlay: readonly Identified[];
  /** `confirmed` with `overlay` on top: what screens show. */
  records: readonly Identified[];
  byId: ReadonlyMap<string, Identified>;
  isLoaded: boolean;
  /** Records received so far in a first sync. */
  progress: number;
};

type CopyState = {
  userId: string | null;
  studioId: string | null;
  studio: Studio | null;
  isDenied: boolean;
  error: string | null;
  collections: Partial<Record<WholeCollection, CollectionState>>;
};

const EMPTY_COLLECTION: CollectionState = {
  confirmed: [],
  overlay: [],
  records: [],
  byId: new Map(),
  isLoaded: false,
  progress: 0,
};

export const NO_COPY: CopyState = {
  userId: null,
  studioId: null,
  studio: null,
  isDenied: false,
  error: null,
  collections: {},
};

/** The open studio, with the collections that are kept whole. */
export const useCopyStore = create<CopyState>(() => NO_COPY);

export function collectionState(name: WholeCollection, state = useCopyStore.getState()) {
  return state.collections[name] ?? EMPTY_COLLECTION;
}

export function findInCopy<N extends WholeCollection>(
  name: N,
  id: string | null | undefined,
  state = useCopyStore.getState(),
) {
  return collectionState(name, state).byId.get(id ?? '') as RecordOf<N> | undefined;
}

export function updateCollection(
  name: WholeCollection,
  change: Partial<Omit<CollectionState, 'records' | 'byId'>>,
) {
  const earlier = collectionState(name);
  const next = { ...earlier, ...change };

  if (next.confirmed !== earlier.confirmed || next.overlay !== earlier.overlay) {
    const byId = new Map<string, Identified>();
    for (const record of next.confirmed.concat(next.overlay)) byId.set(record.id, record);
    next.byId = byId;
    next.records = [...byId.values()];
  }
  useCopyStore.setState(({ collections }) => ({ collections: { ...collections, [name]: next } }));
}

/** Who is working, and in which studio. */
export function requireOpenStudio() {
  const { userId, studioId } = useCopyStore.getState();
  if (!userId || !studioId) throw new Error('No studio is open');
  return { userId, studioId };
}
