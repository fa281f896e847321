import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getFirestore,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from 'firebase/firestore';

import { portsFrom } from '@dev/ports';

setLogLevel('silent');

// A project of its own, so that what these tests write starts no function.
const projectId = `demo-rules-${crypto.randomUUID().slice(0, 8)}`;
const host = '127.0.0.1';
const port = portsFrom(Number(process.env.LINTEL_PORT)).firestore;
const environment = await initializeTestEnvironment({
  projectId,
  firestore: { host, port, rules: readFileSync('firestore.rules', 'utf8') },
});

// The emulator lets the token "owner" past the rules. `withSecurityRulesDisabled` reconnects on each use.
const server = getFirestore(initializeApp({ projectId }, projectId));
connectFirestoreEmulator(server, host, port, { mockUserToken: 'owner' });

/** Each is also that user's id. `author` is a plain member who owns the record under test. */
const USERS = [
  'author',
  'colleague',
  'studioOwner',
  'leaver',
  'outsider',
  'otherOwner',
  'signedOut',
];

const databases = new Map(
  USERS.map((user) => [
    user,
    (user === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(user)
    ).firestore(),
  ]),
);
export const dbOf = (user) => databases.get(user);

export const touched = () => ({ updatedAt: serverTimestamp() });
export const stamped = () => ({ createdAt: serverTimestamp(), ...touched() });
export const ownedBy = (user) => ({ ownerId: user, createdBy: user, ...stamped() });

/** Writes `{path: data}` as the server would, around the rules. Null deletes. */
export function plant(documents) {
  return Promise.all(
    Object.entries(documents).map(([path, data]) =>
      data ? setDoc(doc(server, path), data) : deleteDoc(doc(server, path)),
    ),
  );
}

/** A studio with every kind of user. Returns its path. */
export async function plantStudio() {
  const studio = `studios/${crypto.randomUUID()}`;
  await plant({
    [studio]: { name: 'Hart Architects', creditBalance: 10 },
    [`${studio}/members/author`]: { role: 'member', active: true },
    [`${studio}/members/colleague`]: { role: 'member', active: true },
    [`${studio}/members/studioOwner`]: { role: 'owner', active: true },
    [`${studio}/members/leaver`]: { role: 'owner', active: false },
    'studios/other/members/otherOwner': { role: 'owner', active: true },
  });
  return studio;
}

export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return false;
  }
}

/** The users for whom `attempt(db, user)` gets past the rules. */
export async function whoCan(attempt) {
  const allowed = [];
  for (const user of USERS) if (await isAllowed(attempt(dbOf(user), user))) allowed.push(user);
  return allowed;
}
