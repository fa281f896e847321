import { createDocument, updateDocument } from '@/services/records/write-record';
import { requireOnline } from '@/stores/connection-store';
import {
  collectionState,
  findInCopy,
  requireOpenStudio,
  updateCollection,
  useCopyStore,
} from '@/stores/copy-store';
import {
  type CollectionName,
  collectionPath,
  specOf,
  WHOLE_COLLECTIONS,
  type WholeCollection,
} from '@domain/collections';

const ECHO_TIMEOUT_MS = 5000;

function confirmedRecord(name: WholeCollection, id: string) {
  return collectionState(name).confirmed.find((record) => record.id === id);
}

/** Shows a write in the copy until it is refused, or its listener has heard it back. */
async function showWhileWriting(
  collection: CollectionName,
  id: string,
  fields: object,
  write: Promise<void>,
) {
  const name = WHOLE_COLLECTIONS.find((whole) => whole === collection);
  const times = { createdAt: Date.now(), updatedAt: Date.now() };
  const shown =
    name &&
    specOf(name).schema.safeParse({ id, ...times, ...findInCopy(name, id), ...fields }).data;
  if (!name || !shown) return write;

  const before = confirmedRecord(name, id);
  updateCollection(name, { overlay: [...collectionState(name).overlay, shown] });

  const hide = () => {
    stopWatching();
    const { overlay } = collectionState(name);
    if (overlay.includes(shown))
      updateCollection(name, { overlay: overlay.filter((record) => record !== shown) });
  };
  const stopWatching = useCopyStore.subscribe(() => {
    if (confirmedRecord(name, id) !== before) hide();
  });

  write.then(() => setTimeout(hide, ECHO_TIMEOUT_MS), hide);
  return write;
}

/** Creates one record that the user owns. */
export async function createOwnRecord(name: CollectionName, id: string, fields: object) {
  requireOnline();
  const { userId, studioId } = requireOpenStudio();
  const owned = { ...fields, ownerId: userId, createdBy: userId };
  await showWhileWriting(
    name,
    id,
    owned,
    createDocument(`${collectionPath(studioId, name)}/${id}`, owned),
  );
}

export async function updateOwnRecord(name: CollectionName, id: string, fields: object) {
  requireOnline();
  const { studioId } = requireOpenStudio();
  await showWhileWriting(
    name,
    id,
    fields,
    updateDocument(`${collectionPath(studioId, name)}/${id}`, fields),
  );
}
