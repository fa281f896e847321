import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import { type Firestore, initializeFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import type { AppServices } from '@/services/app-services';
import { authPersistence } from '@/services/firebase/auth-persistence';

export type FirebaseClient = { auth: Auth; db: Firestore; functions: Functions };

let client: FirebaseClient | undefined;

export function connectFirebase(services: AppServices) {
  const app = initializeApp(services.firebase.options);
  client = {
    auth: initializeAuth(app, { persistence: authPersistence() }),
    db: initializeFirestore(app, { ignoreUndefinedProperties: true }),
    functions: getFunctions(app),
  };
  services.prepareFirebase?.(client);
}

export function firebase() {
  if (!client) throw new Error('start() has not run');
  return client;
}
