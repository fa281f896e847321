import { getDocs, type Query } from 'firebase/firestore/lite';

import { withinTime } from '@domain/contracts/within-time';

const READ_TIMEOUT_MS = 30_000;

export async function readPage(page: Query) {
  const message = 'The server took too long to answer. Try again.';
  return (await withinTime(getDocs(page), READ_TIMEOUT_MS, message)).docs;
}
