import type { Change } from '@domain/schemas/action';

/** Firestore takes 10 MiB in one commit, counting index entries. */
export const BATCH_MAX_BYTES = 8 * 1024 * 1024;
/** Each of some ten fields has two index entries, which repeat the record's path. */
const INDEX_BYTES_PER_RECORD = 4000;
/** In the record, and in both of its index entries. */
const COPIES_OF_A_VALUE = 3;

/** As few as fit: after each commit a device sorts its list again. */
export function inBatches(changes: Change[], maxBytes: number) {
  const batches: Change[][] = [];
  let freeBytes = 0;

  for (const change of changes) {
    const bytes =
      INDEX_BYTES_PER_RECORD + COPIES_OF_A_VALUE * Buffer.byteLength(JSON.stringify(change.after));
    if (bytes > freeBytes) {
      batches.push([]);
      freeBytes = maxBytes;
    }
    batches.at(-1)?.push(change);
    freeBytes -= bytes;
  }
  return batches;
}
