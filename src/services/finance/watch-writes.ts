import { watchPage } from '@/services/copy/watch-page';
import type { CollectionName } from '@domain/collections';

type WriteWatcher = { onWrite: () => void; onError: (error: Error) => void };

/** Hears of every later write to a collection, at the cost of one read each. */
export function watchWrites(
  studioId: string,
  name: CollectionName,
  { onWrite, onError }: WriteWatcher,
) {
  let isFirst = true;
  return watchPage(studioId, name, { newestBy: 'updatedAt' }, 1, {
    onValue(_records, _isFull, isConfirmed) {
      if (isConfirmed && !isFirst) onWrite();
      isFirst = false;
    },
    onError,
  });
}
