import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { beforeAll, expect, test } from 'vitest';

import { timeEntryFields } from '@domain/schemas/time-entry';
import {
  dbOf,
  isAllowed,
  ownedBy,
  plant,
  plantStudio,
  stamped,
  touched,
  whoCan,
} from '@test/support/rules';

const OWNERS_ONLY = ['invoices', 'payments', 'fees', 'billing'];
const entry = {
  projectId: 'loft',
  phaseId: null,
  day: '2027-05-01',
  minutes: 90,
  billable: true,
  note: '',
};
let studio, entries;

beforeAll(async () => {
  studio = await plantStudio();
  entries = `${studio}/timeEntries`;
  await plant({
    [`${studio}/projects/loft`]: { name: 'Loft' },
    [`${studio}/projects/gone`]: { deleted: true },
    [`${entries}/open`]: { ...entry, ...ownedBy('author'), invoiceId: null },
    [`${entries}/locked`]: { ...entry, ...ownedBy('author'), invoiceId: 'one' },
    [`${entries}/left`]: { ...entry, ...ownedBy('leaver') },
    ...Object.fromEntries(
      [...OWNERS_ONLY, 'snapshots'].map((name) => [`${studio}/${name}/one`, stamped()]),
    ),
  });
});

const create = (fields) =>
  isAllowed(
    addDoc(collection(dbOf('author'), entries), { ...entry, ...ownedBy('author'), ...fields }),
  );
const update = (fields, id = 'open') =>
  isAllowed(updateDoc(doc(dbOf('author'), entries, id), { ...touched(), ...fields }));

test.each(OWNERS_ONLY)('only studio owners read %s, and no client writes them', async (name) => {
  expect(await whoCan((db) => getDoc(doc(db, studio, name, 'one')))).toEqual(['studioOwner']);
  expect(await whoCan((db) => getDocs(collection(db, studio, name)))).toEqual(['studioOwner']);
  expect(await whoCan((db) => updateDoc(doc(db, studio, name, 'one'), touched()))).toEqual([]);
  expect(
    await isAllowed(addDoc(collection(dbOf('studioOwner'), studio, name), ownedBy('studioOwner'))),
  ).toBe(false);
});

test('no client reads a snapshot', async () => {
  expect(await whoCan((db) => getDoc(doc(db, studio, 'snapshots/one')))).toEqual([]);
});

test('hours are read by whoever logged them, while a member, and by studio owners', async () => {
  const authors = (db) => getDocs(query(collection(db, entries), where('ownerId', '==', 'author')));
  expect(await whoCan(authors)).toEqual(['author', 'studioOwner']);
  expect(await whoCan((db) => getDocs(collection(db, entries)))).toEqual(['studioOwner']);
  expect(await whoCan((db) => getDoc(doc(db, entries, 'left')))).toEqual(['studioOwner']);
});

test('only its owner writes an entry, until it is invoiced', async () => {
  const edit = (id) => (db) => updateDoc(doc(db, entries, id), { minutes: 5, ...touched() });
  expect(
    await whoCan((db) => addDoc(collection(db, entries), { ...entry, ...ownedBy('author') })),
  ).toEqual(['author']);
  expect(await whoCan(edit('open'))).toEqual(['author']);
  expect(await whoCan(edit('locked'))).toEqual([]);
  expect(await update({ invoiceId: null }, 'locked')).toBe(false);
  expect(await whoCan((db) => deleteDoc(doc(db, entries, 'open')))).toEqual([]);
});

test.each([
  { invoiceId: 'one' },
  { ownerId: 'colleague' },
  { projectId: 'gone' },
  { projectId: 'never' },
])('an entry cannot take %j', async (fields) => {
  expect([await create(fields), await update(fields)]).toEqual([false, false]);
});

test.each([
  [true, { minutes: 1440, phaseId: 'concept', note: 'x'.repeat(500) }],
  [false, { minutes: 0 }],
  [false, { minutes: 1441 }],
  [false, { minutes: 1.5 }],
  [false, { day: '2027-02-29' }],
  [false, { day: '0027-05-01' }],
  [false, { projectId: null }],
  [false, { billable: 'yes' }],
  [false, { note: 'x'.repeat(501) }],
])('rules and schema both say %s to %o', async (verdict, fields) => {
  const fitsSchema = timeEntryFields.safeParse({ ...entry, ...fields }).success;
  expect([fitsSchema, await create(fields), await update(fields)]).toEqual([
    verdict,
    verdict,
    verdict,
  ]);
});
