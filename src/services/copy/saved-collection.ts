import { loadCopy, saveCopy } from '@/services/copy/copied-values';

/** Android's storage holds 2 MB a value, and a character can take three bytes. */
const PART_MAX_CHARS = 330_000;

type Identified = { id: string };
export type CollectionCopy<T> = { records: T[]; cursorMs: number };

/** The records with `after < id <= upTo`, complete as of the cursor. The last part has no `upTo`. */
type Part<T> = CollectionCopy<T> & { epoch: string; after: string; upTo: string | null };

/** One part at a time, so that saving a large collection does not hold up the screen. */
function* splitIntoParts<T extends Identified>(
  { records, cursorMs }: CollectionCopy<T>,
  epoch: string,
) {
  let part: Part<T> = { records: [], cursorMs, epoch, after: '', upTo: null };
  let chars = 0;

  for (const record of [...records].sort((a, b) => (a.id < b.id ? -1 : 1))) {
    const size = JSON.stringify(record).length;
    const last = part.records.at(-1);
    if (last && chars + size > PART_MAX_CHARS) {
      yield { ...part, upTo: last.id };
      part = { records: [], cursorMs, epoch, after: last.id, upTo: null };
      chars = 0;
    }
    part.records.push(record);
    chars += size;
  }
  yield part;
}

/** Stops at a failed save, and as soon as `signal` aborts, so that a wipe stays a wipe. */
export async function saveCollection<T extends Identified>(
  key: string,
  epoch: string,
  copy: CollectionCopy<T>,
  signal: AbortSignal,
) {
  let index = 0;
  for (const part of splitIntoParts(copy, epoch)) {
    if (signal.aborted || !(await saveCopy(`${key}/${index}`, part))) return;
    index += 1;
  }
}

/**
 * After an interrupted save the parts come from different saves. They still serve, from the
 * oldest cursor, if together they cover every id. With a gap there is no copy.
 */
export async function loadCollection<T extends Identified>(
  key: string,
  epoch: string,
): Promise<CollectionCopy<T> | null> {
  const groups: T[][] = [];
  let cursorMs = Infinity;
  let covered = '';

  for (let index = 0; ; index += 1) {
    const part = await loadCopy<Part<T>>(`${key}/${index}`);
    if (part?.epoch !== epoch || part.after > covered) return null;

    groups.push(part.records.filter((record) => record.id > covered));
    cursorMs = Math.min(cursorMs, part.cursorMs);
    if (part.upTo === null) return { records: groups.flat(), cursorMs };
    if (part.upTo > covered) covered = part.upTo;
  }
}
