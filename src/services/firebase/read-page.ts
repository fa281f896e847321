import { getDocs, type Query } from 'firebase/firestore/lite';

import { TOO_SLOW } from '@/services/firebase/describe-error';
import { withinTime } from '@domain/contracts/within-time';

const READ_TIMEOUT_MS = 30_000;

export async function readPage(page: Query) {
  return (await withinTime(getDocs(page), READ_TIMEOUT_MS, TOO_SLOW)).docs;
}
