import { deleteDoc, doc } from 'firebase/firestore';

import { firebase } from '@/services/firebase/client';
import { createDocument } from '@/services/records/write-record';

/** Signing out must not hang on a connection that has just dropped. */
const REMOVE_WAIT_MS = 3000;

const tokenPath = (userId: string, deviceId: string) => `users/${userId}/pushTokens/${deviceId}`;

export function savePushToken(userId: string, deviceId: string, token: string) {
  return createDocument(tokenPath(userId, deviceId), { token });
}

export async function removePushToken(userId: string, deviceId: string) {
  await Promise.race([
    deleteDoc(doc(firebase().db, tokenPath(userId, deviceId))),
    new Promise((resolve) => setTimeout(resolve, REMOVE_WAIT_MS)),
  ]);
}
