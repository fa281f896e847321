import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';

import { dbOf, isAllowed, plant, plantStudio, stamped, touched, whoCan } from '@test/support/rules';

let path;
const tick = (userId, lessonId) => ({ userId, lessonId, done: true, ...stamped() });

beforeAll(async () => {
  path = `${await plantStudio()}/lessonProgress`;
  await plant({ [`${path}/author_light`]: tick('author', 'light') });
});

test('only its user reads progress, and not even a studio owner', async () => {
  expect(await whoCan((db) => getDoc(doc(db, path, 'author_light')))).toEqual(['author']);
  expect(
    await whoCan((db) => getDocs(query(collection(db, path), where('userId', '==', 'author')))),
  ).toEqual(['author']);
  expect(await whoCan((db) => getDocs(collection(db, path)))).toEqual([]);
});

test('members tick and untick lessons, and only for themselves', async () => {
  expect(
    await whoCan((db, user) => setDoc(doc(db, path, `${user}_fees`), tick(user, 'fees'))),
  ).toEqual(['author', 'colleague', 'studioOwner']);
  expect(
    await whoCan((db) => setDoc(doc(db, path, 'studioOwner_voice'), tick('studioOwner', 'voice'))),
  ).toEqual(['studioOwner']);
  expect(
    await whoCan((db) => updateDoc(doc(db, path, 'author_light'), { done: false, ...touched() })),
  ).toEqual(['author']);
  expect(await whoCan((db) => deleteDoc(doc(db, path, 'author_light')))).toEqual([]);
});

test.each([
  ['colleague_rate', {}],
  ['author_other', {}],
  ['author_rate', { done: 'yes' }],
  ['author_rate', { score: 100 }],
])('refuses a tick at %s with %j', async (id, fields) => {
  const write = setDoc(doc(dbOf('author'), path, id), { ...tick('author', 'rate'), ...fields });
  expect(await isAllowed(write)).toBe(false);
});
