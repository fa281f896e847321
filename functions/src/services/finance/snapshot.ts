import { type Query, type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { sumOf } from '@domain/rules/sum';
import type { Studio } from '@domain/schemas/studio';
import { FORMAT_VERSION } from '@domain/stored-record';
import { studioRef } from '@server/services/store/records';

/** A server timestamp can be earlier than its commit. */
const CURSOR_MARGIN_MS = 60_000;
/** With more changes than this, measuring again is cheaper than reading them. */
const MAX_CHANGES = 200;

/** Figures that are measured from a collection, a bucket (such as a month) at a time. */
export type SnapshotSource<T> = {
  name: string;
  records: Query;
  /** The buckets that a changed record may have altered; with a `checksum`, the likely ones. */
  spoils: (record: QueryDocumentSnapshot) => string[] | 'all';
  measure: (bucket: string) => Promise<T>;
  /**
   * For a record that leaves a bucket without saying which. That only ever lowers a bucket, so
   * while the buckets add up to one fresh total, all of them hold.
   */
  checksum?: {
    isNeeded: (changed: QueryDocumentSnapshot[]) => boolean;
    partOf: (value: T) => number;
    /** Null where one query cannot cover just these buckets. */
    measure: (buckets: string[]) => Promise<number | null>;
  };
};

type Stored = { basis: string; readAt: Timestamp; buckets: string };

/** The stored buckets that no change has touched, and the time up to which that is known. */
async function keepUnspoiled<T>(source: SnapshotSource<T>, stored: Stored) {
  const since = Timestamp.fromMillis(stored.readAt.toMillis() - CURSOR_MARGIN_MS);
  const recent = await source.records.where('updatedAt', '>', since).limit(MAX_CHANGES).get();
  const changed = recent.docs.filter((record) => record.updateTime > stored.readAt);
  const spoiled = changed.map(source.spoils);

  const isAllSpoiled = recent.size === MAX_CHANGES || spoiled.includes('all');
  const buckets = new Map<string, T>(isAllSpoiled ? [] : JSON.parse(stored.buckets));
  for (const bucket of spoiled.flat()) buckets.delete(bucket);
  return { buckets, changed, readAt: recent.readTime, isQuiet: recent.empty };
}

/**
 * The wanted buckets as of now. They are kept between calls and only spoiled ones are measured
 * again, so a call costs two reads while nothing changes, however large the collection is.
 */
export async function readSnapshot<T>(studio: Studio, source: SnapshotSource<T>, wanted: string[]) {
  const ref = studioRef(studio.id).collection('snapshots').doc(source.name);
  const basis = `${FORMAT_VERSION}/${studio.epoch}/${studio.timeZone}`;
  const document = await ref.get();
  const stored = document.data() as Stored | undefined;
  const { buckets, changed, readAt, isQuiet } =
    stored?.basis === basis
      ? await keepUnspoiled(source, stored)
      : { buckets: new Map<string, T>(), changed: [], readAt: document.readTime, isQuiet: false };

  const measure = (names: string[]) =>
    Promise.all(names.map(async (bucket) => buckets.set(bucket, await source.measure(bucket))));
  const valueIn = (bucket: string) => buckets.get(bucket) as T;
  const kept = wanted.filter((bucket) => buckets.has(bucket));
  const missing = wanted.filter((bucket) => !buckets.has(bucket));

  const checksum = source.checksum?.isNeeded(changed) ? source.checksum : undefined;
  for (const bucket of buckets.keys())
    if (checksum && !kept.includes(bucket)) buckets.delete(bucket);
  const [total] = await Promise.all([
    kept.length > 0 && checksum?.measure(wanted),
    measure(missing),
  ]);
  const hasDrifted = checksum && total !== sumOf(wanted.map(valueIn), checksum.partOf);
  if (hasDrifted) await measure(kept);

  // Each writer's buckets are true as of its own `readAt`, so it does not matter which lands last.
  if (!isQuiet || missing.length > 0 || hasDrifted)
    await ref.set({ basis, readAt, buckets: JSON.stringify([...buckets]) } satisfies Stored);
  return valueIn;
}
