import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { expect, test } from 'vitest';

import { dbOf, isAllowed, plant, plantStudio, stamped, touched, whoCan } from '@test/support/rules';

const studio = await plantStudio();
await plant({
  'users/author': { email: 'a@x.example', displayName: 'Ana', studioIds: [], voiceOn: true },
  [`${studio}/invites/one`]: { email: 'new@x.example', role: 'member' },
  [`${studio}/notifications/one`]: { userId: 'author', title: 'Hello', read: false },
});

const update = (db, path, fields) => updateDoc(doc(db, path), { ...fields, ...touched() });
const create = (db, path, fields) => setDoc(doc(db, path), { ...fields, ...stamped() });
const authorCan = (write, path, fields) => isAllowed(write(dbOf('author'), path, fields));

test.each([
  ['a role', (db, user) => update(db, `${studio}/members/${user}`, { role: 'owner' })],
  [
    'the right to mail',
    (db, user) => update(db, `${studio}/members/${user}`, { maySendMail: true }),
  ],
  [
    'a membership',
    (db, user) => create(db, `${studio}/members/${user}`, { role: 'member', active: true }),
  ],
  ['a studio', (db, user) => create(db, `studios/new-${user}`, { name: 'Mine', creditBalance: 0 })],
  [
    'an invite',
    (db) => create(db, `${studio}/invites/two`, { email: 'me@x.example', role: 'owner' }),
  ],
  ['a balance', (db) => update(db, studio, { creditBalance: 1000 })],
  ['a credit entry', (db) => create(db, `${studio}/creditEntries/gift`, { delta: 1000 })],
  ['another welcome grant', (db) => deleteDoc(doc(db, 'addresses/mine'))],
])('no client can give itself %s', async (_prize, attempt) => {
  expect(await whoCan(attempt)).toEqual([]);
});

test('a profile is private, and its user changes only the voice setting', async () => {
  expect(await whoCan((db) => getDoc(doc(db, 'users/author')))).toEqual(['author']);
  expect(await whoCan((db) => update(db, 'users/author', { voiceOn: false }))).toEqual(['author']);

  for (const fields of [{ studioIds: ['other'] }, { email: 'b@x.example' }, { voiceOn: 'yes' }])
    expect(await authorCan(update, 'users/author', fields)).toBe(false);
  expect(
    await isAllowed(create(dbOf('outsider'), 'users/outsider', { studioIds: ['other'] })),
  ).toBe(false);
});

test('a push token is written, read and removed by its user alone', async () => {
  const path = 'users/author/pushTokens/phone';
  expect(await whoCan((db) => create(db, path, { token: 'abc' }))).toEqual(['author']);
  expect(await whoCan((db) => getDoc(doc(db, path)))).toEqual(['author']);
  for (const fields of [{ token: '' }, { token: 'x'.repeat(4097) }, { token: 'abc', extra: 1 }])
    expect(await authorCan(create, path, fields)).toBe(false);
  expect(await whoCan((db) => deleteDoc(doc(db, path)))).toEqual(['author']);
});

test("only a studio's owners read its invites", async () => {
  expect(await whoCan((db) => getDocs(collection(db, `${studio}/invites`)))).toEqual([
    'studioOwner',
  ]);
  expect(await whoCan((db) => getDocs(collectionGroup(db, 'invites')))).toEqual([]);
});

test('a notification is read by its user, who can change nothing but `read`', async () => {
  const path = `${studio}/notifications/one`;
  expect(await whoCan((db) => getDoc(doc(db, path)))).toEqual(['author']);
  expect(await whoCan((db) => update(db, path, { read: true }))).toEqual(['author']);
  expect(await authorCan(update, path, { userId: 'colleague' })).toBe(false);
  expect(await authorCan(create, `${studio}/notifications/two`, { userId: 'author' })).toBe(false);
});
