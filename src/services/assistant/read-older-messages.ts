import {
  collection,
  doc,
  getDoc,
  limit,
  orderBy,
  query,
  startAfter,
} from 'firebase/firestore/lite';

import { firebase } from '@/services/firebase/client';
import { readPage } from '@/services/firebase/read-page';
import { collectionPath } from '@domain/collections';
import { messageSchema } from '@domain/schemas/conversations';
import { readStored } from '@domain/stored-record';

/** The messages before one, newest first. They are read once, since only the latest still change. */
export async function readOlderMessages(
  studioId: string,
  conversationId: string,
  beforeId: string,
  size: number,
) {
  const messages = collection(
    firebase().liteDb,
    collectionPath(studioId, 'messages', conversationId),
  );
  // A snapshot as the cursor also parts messages that share a timestamp.
  const cursor = await getDoc(doc(messages, beforeId));
  const docs = await readPage(
    query(messages, orderBy('createdAt', 'desc'), startAfter(cursor), limit(size)),
  );
  return {
    older: docs.flatMap((stored) => readStored(messageSchema, stored) ?? []),
    isLastPage: docs.length < size,
  };
}
