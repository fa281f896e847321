import { Timestamp } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';

import type { RecordOf, WholeCollection } from '@domain/collections';
import type { Studio } from '@domain/schemas/studio';
import { collectionRef, toRecord } from '@server/services/store/records';

const CACHED_MAX_RECORDS = 200_000;
/** Server timestamps are not in commit order, so each refresh looks back a little. */
const LOOK_BACK_MS = 5 * 60_000;

type AnyWhole = RecordOf<WholeCollection>;
type Copy = {
  /** Holds tombstones too, as null, so that one seen twice is no change. */
  versions: Map<string, { version: Timestamp; record: AnyWhole | null }>;
  records: readonly AnyWhole[];
  readAtMs: number;
};

const copies = new LRUCache<string, Copy>({
  maxSize: CACHED_MAX_RECORDS,
  sizeCalculation: (copy) => copy.versions.size + 1,
});

async function refresh(studio: Studio, name: WholeCollection) {
  const key = `${studio.id}/${studio.epoch}/${name}`;
  const copy = copies.get(key);
  const collection = collectionRef(studio.id, name);
  const query = copy
    ? collection.where('updatedAt', '>', Timestamp.fromMillis(copy.readAtMs - LOOK_BACK_MS))
    : collection;

  const { docs, readTime } = await query.get();
  const readAtMs = readTime.toMillis();
  const changed = docs.filter(
    ({ id, updateTime }) => !copy?.versions.get(id)?.version.isEqual(updateTime),
  );
  // Sorted orders and name indexes are kept by array, so an unchanged one stays the same array.
  if (copy && changed.length === 0) {
    copies.set(key, { ...copy, readAtMs });
    return copy.records;
  }

  const versions = new Map(copy?.versions);
  for (const document of changed)
    versions.set(document.id, { version: document.updateTime, record: toRecord(name, document) });
  const records = [...versions.values()].flatMap(({ record }) => record ?? []);
  copies.set(key, { versions, records, readAtMs });
  return records;
}

/** One turn's view of the collections that every member may read. Each is refreshed at first use. */
export function createRecordReader(studio: Studio) {
  const fresh = new Map<WholeCollection, Promise<readonly AnyWhole[]>>();

  return {
    of<N extends WholeCollection>(name: N) {
      const records = fresh.get(name) ?? refresh(studio, name);
      fresh.set(name, records);
      return records as Promise<readonly RecordOf<N>[]>;
    },
    /** After a change, so that the rest of the turn sees it. */
    expire: () => fresh.clear(),
  };
}

export type RecordReader = ReturnType<typeof createRecordReader>;
