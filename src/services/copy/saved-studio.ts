import { loadCopy, saveCopy } from '@/services/copy/copied-values';
import { WHOLE_COLLECTIONS, type WholeCollection } from '@domain/collections';
import type { Studio } from '@domain/schemas/studio';

/** It names its collections, so that a start need not build every schema to find them. */
type SavedStudio = { studio: Studio; names: WholeCollection[] };

export function loadSavedStudio(keyPrefix: string) {
  return loadCopy<SavedStudio>(`${keyPrefix}studio`);
}

export function saveStudio(keyPrefix: string, studio: Studio) {
  return saveCopy(`${keyPrefix}studio`, { studio, names: WHOLE_COLLECTIONS } satisfies SavedStudio);
}
