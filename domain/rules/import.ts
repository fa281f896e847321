import { Refusal } from '@domain/contracts/errors';
import { IMPORT_MAX_BYTES } from '@domain/limits/import';
import { UNDO_WINDOW_MS } from '@domain/rules/undo';
import { formatBytes } from '@domain/rules/words';
import type { Import } from '@domain/schemas/import';

/** An import that has written nothing for this long has lost its server. */
const STALLED_AFTER_MS = 60_000;

export function requireImportSize(sizeBytes: number) {
  if (sizeBytes <= IMPORT_MAX_BYTES) return;
  throw new Refusal(
    'invalid-argument',
    `This file is larger than ${formatBytes(IMPORT_MAX_BYTES)}. Split it and import each part.`,
  );
}

export function importState({ state, updatedAt }: Import, nowMs: number): Import['state'] {
  return state === 'running' && nowMs - updatedAt > STALLED_AFTER_MS ? 'interrupted' : state;
}

export function isImportUndoable(record: Import, nowMs: number) {
  const state = importState(record, nowMs);
  const hasEnded = state === 'done' || state === 'interrupted';
  return hasEnded && record.written > 0 && nowMs < record.createdAt + UNDO_WINDOW_MS;
}
