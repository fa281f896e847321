import { collectionState, findInCopy, useCopyStore } from '@/stores/copy-store';
import { retrySync } from '@/stores/studio-sync';
import type { RecordOf, WholeCollection } from '@domain/collections';

/** How far data has come. `Loaded` and `RecordList` turn it into a skeleton, an error or the content. */
export type LoadState = {
  isLoaded: boolean;
  error: string | null;
  retry: () => void;
  progress?: number;
  /** When the server worked out figures that cannot be refreshed now. */
  asOf?: string;
};

/** A whole collection, from the device's copy, in no order. */
export function useRecords<N extends WholeCollection>(name: N) {
  return useCopyStore((state) => collectionState(name, state).records) as readonly RecordOf<N>[];
}

export function useRecord<N extends WholeCollection>(name: N, id: string | null | undefined) {
  return useCopyStore((state) => findInCopy(name, id, state));
}

export function useLoadState(name: WholeCollection): LoadState {
  const isLoaded = useCopyStore((state) => collectionState(name, state).isLoaded);
  const progress = useCopyStore((state) => collectionState(name, state).progress);
  const error = useCopyStore((state) => state.error);
  return { isLoaded, progress, error: isLoaded ? null : error, retry: retrySync };
}
