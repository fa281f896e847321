import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { firebase } from '@/services/firebase/client';
import { withinTime } from '@domain/contracts/within-time';

const CONFIRM_TIMEOUT_MS = 12_000;

/** With no connection the SDK queues a write and never settles, which would leave a form spinning. */
export function confirmedInTime(write: Promise<void>) {
  const message = 'The server has not confirmed this yet. Check your connection and try again.';
  return withinTime(write, CONFIRM_TIMEOUT_MS, message);
}

export function updateDocument(path: string, fields: object) {
  return confirmedInTime(
    updateDoc(doc(firebase().db, path), { ...fields, updatedAt: serverTimestamp() }),
  );
}

/** Creates that timed out and are still queued, or have landed since. */
const unconfirmedPaths = new Set<string>();

/** Trying again with the same path, after a time-out, leaves one document with the newer fields. */
export async function createDocument(path: string, fields: object) {
  if (unconfirmedPaths.has(path)) return updateDocument(path, fields);

  const write = setDoc(doc(firebase().db, path), {
    ...fields,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  });
  unconfirmedPaths.add(path);
  write.catch(() => unconfirmedPaths.delete(path));
  await confirmedInTime(write);
  unconfirmedPaths.delete(path);
}
