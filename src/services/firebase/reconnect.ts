import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { firebase } from '@/services/firebase/client';

/** Skips the SDK's back-off, which can leave listeners silent for many seconds after an outage. */
export async function reconnectNow() {
  await disableNetwork(firebase().db);
  await enableNetwork(firebase().db);
}
