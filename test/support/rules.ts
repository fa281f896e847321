import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';

import { portsFrom } from '@dev/ports';

setLogLevel('silent');

// A project for each test file, so that what it writes starts no function and meets no other test.
const environment = await initializeTestEnvironment({
  projectId: `demo-rules-${crypto.randomUUID().slice(0, 8)}`,
  firestore: {
    host: '127.0.0.1',
    port: portsFrom(Number(process.env.LINTEL_PORT)).firestore,
    rules: readFileSync('firestore.rules', 'utf8'),
  },
});
afterAll(() => environment.cleanup());

/** Each is also that user's id. `author` is a plain member who owns the record under test. */
export const USERS = [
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
  return environment.withSecurityRulesDisabled(async (context) => {
    const db = context.firestore();
    await Promise.all(
      Object.entries(documents).map(([path, data]) =>
        data ? setDoc(doc(db, path), data) : deleteDoc(doc(db, path)),
      ),
    );
  });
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
