import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import { type Firestore, initializeFirestore } from 'firebase/firestore';
import {
  type Firestore as FirestoreLite,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

import { appServices } from '@/services/app-services';
import { authPersistence } from '@/services/firebase/auth-persistence';

export type FirebaseClient = {
  auth: Auth;
  db: Firestore;
  /** For pages that are read once. `db` would cache them, and search that cache for each later query. */
  liteDb: FirestoreLite;
  functions: Functions;
};

let client: FirebaseClient | undefined;

function connect() {
  const services = appServices();
  const app = initializeApp(services.firebase.options);
  const connected = {
    auth: initializeAuth(app, { persistence: authPersistence() }),
    db: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    liteDb: getFirestore(app),
    functions: getFunctions(app),
  };
  // Only the lite client's log. Each of its failures is also a rejection, which a screen shows.
  setLogLevel('silent');
  services.prepareFirebase?.(connected);
  return connected;
}

/** The SDKs load at first use, so that a start can show the device's copy before them. */
export function firebase() {
  return (client ??= connect());
}
