import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';

import { readChanged, type ReadDocument } from '@/services/copy/read-in-pages';
import { firebase } from '@/services/firebase/client';

/** A listener that took in a whole import would hold up the screen for seconds. */
const HEARD_MAX = 200;
/** Short of the limit, since one's own pending edits leave the listener's view. */
const BURST_MIN = HEARD_MAX / 2;

type ChangeWatch = {
  path: string;
  sinceMs: number;
  signal: AbortSignal;
  /** Only what the server has confirmed. */
  onPage: (documents: ReadDocument[]) => void;
  /** Once every change since `sinceMs` has been handed over, and after each later one. */
  onCaughtUp: () => void;
};

function writtenAt(document: ReadDocument) {
  return (document.get('updatedAt') as Timestamp | null)?.toMillis() ?? 0;
}

/** Listens to a collection's latest changes until `signal` aborts, and reads a burst of them in pages. */
export function watchChanges({ path, sinceMs, signal, onPage, onCaughtUp }: ChangeWatch) {
  const latest = query(
    collection(firebase().db, path),
    where('updatedAt', '>', Timestamp.fromMillis(sinceMs)),
    orderBy('updatedAt', 'desc'),
    limit(HEARD_MAX),
  );
  let heardUpToMs = sinceMs;
  let firstAnswer: Promise<unknown> | undefined;
  let hasPaged = false;
  const writeTimes = new Map<string, number>();

  /** Pages and the listener overtake each other, so either may bring a version that is out of date. */
  function isLatest(document: ReadDocument) {
    const writtenMs = writtenAt(document);
    if (hasPaged && writtenMs < (writeTimes.get(document.id) ?? 0)) return false;
    writeTimes.set(document.id, writtenMs);
    return true;
  }
  const handOver = (documents: ReadDocument[]) => onPage(documents.filter(isLatest));

  function readBurst(upToMs: number) {
    hasPaged = true;
    return readChanged({ path, signal, onPage: handOver }, heardUpToMs, upToMs);
  }

  return new Promise<void>((resolve, reject) => {
    const announceAfter = (work: Promise<unknown>) =>
      void work.then(() => signal.aborted || onCaughtUp(), reject);

    const stop = onSnapshot(
      latest,
      { includeMetadataChanges: true },
      (snapshot) => {
        // One's own edit leaves the query as `removed` until the server has given it a time.
        const confirmed = snapshot
          .docChanges({ includeMetadataChanges: true })
          .filter(({ type, doc }) => type !== 'removed' && !doc.metadata.hasPendingWrites);
        handOver(confirmed.map(({ doc }) => doc));
        if (firstAnswer && confirmed.length > 0) announceAfter(firstAnswer);
        if (snapshot.metadata.fromCache) return;

        const newTimes = snapshot.docs.map(writtenAt).filter((time) => time > heardUpToMs);
        const upToMs = Math.max(heardUpToMs, ...newTimes);
        const burst = newTimes.length >= BURST_MIN && readBurst(upToMs);
        heardUpToMs = upToMs;

        if (!firstAnswer) announceAfter((firstAnswer = Promise.resolve(burst)));
        else if (burst) announceAfter(Promise.all([firstAnswer, burst]));
      },
      reject,
    );
    signal.addEventListener('abort', () => {
      stop();
      resolve();
    });
  });
}
