import { useEffect } from 'react';

import { searchRecords } from '@domain/queries/search';

const AFTER_PAINT_MS = 150;

/** A first search folds every record's text. This does it ahead, so that the first keystroke need not. */
export function useWarmSearch(records: readonly object[]) {
  useEffect(() => {
    const timer = setTimeout(() => searchRecords(records, 'a'), AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [records]);
}
