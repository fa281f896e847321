import '@test/support/backend';

import { type DocumentReference, getFirestore, Timestamp } from 'firebase-admin/firestore';

const TIME_FIELDS = ['createdAt', 'updatedAt', 'executedAt'];

function convertTimes(data, convert) {
  return Object.fromEntries(
    Object.entries(data).map(([field, value]) => [
      field,
      TIME_FIELDS.includes(field) ? convert(value) : value,
    ]),
  );
}

/** A document and everything under it, as `{path: data}` with times in milliseconds. */
export async function saveDocuments(root: DocumentReference) {
  const saved = {};
  async function save(document) {
    saved[document.ref.path] = convertTimes(document.data(), (time) => time.toMillis());
    // Asking every document for its collections would take a request each.
    if (!['studios', 'conversations', 'users'].includes(document.ref.parent.id)) return;
    for (const collection of await document.ref.listCollections())
      for (const child of (await collection.get()).docs) await save(child);
  }
  await save(await root.get());
  return saved;
}

export async function restoreDocuments(saved) {
  const batch = getFirestore().batch();
  for (const [path, data] of Object.entries(saved))
    batch.set(getFirestore().doc(path), convertTimes(data, Timestamp.fromMillis));
  await batch.commit();
}
