import { collection, doc } from 'firebase/firestore';

import { firebase } from '@/services/firebase/client';

/** An id for a new record or request. */
export function newId() {
  return doc(collection(firebase().db, 'ids')).id;
}
