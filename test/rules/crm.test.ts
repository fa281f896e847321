import { doc, getDoc, updateDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { contactFields, dealFields, leadFields } from '@domain/schemas/crm';
import { describeOwnedRecords } from '@test/support/owned-record-rules';
import { plant, plantStudio, touched, whoCan } from '@test/support/rules';

const reach = { name: 'Canal Loft', email: '', phone: '', notes: '' };
const goodReach = [
  { name: 'x'.repeat(120) },
  { name: '🏠'.repeat(60) },
  { email: 'jiří@müller.example' },
];
const badReach = [
  { name: '' },
  { name: ' \u00a0\n' },
  { name: 'x'.repeat(121) },
  { name: '🏠'.repeat(61) },
  { name: 7 },
  { email: 'nobody' },
  { email: 'a@b.example, c@d.example' },
  { email: 'a\u00a0b@c.example' },
  { phone: '1'.repeat(41) },
  { notes: null },
];

describeOwnedRecords('leads', {
  schema: leadFields,
  record: { ...reach, source: '', status: 'new' },
  good: [...goodReach, { status: 'qualified' }],
  bad: [...badReach, { status: 'hot' }],
});

describeOwnedRecords('contacts', {
  schema: contactFields,
  record: { ...reach, company: '', address: '' },
  good: [...goodReach, { address: '1 High Street\nBath' }],
  bad: [...badReach, { company: 'x'.repeat(121) }],
});

describeOwnedRecords('deals', {
  schema: dealFields,
  record: {
    title: 'Loft',
    contactId: null,
    value: 0,
    currency: 'GBP',
    stage: 'proposal',
    expectedClose: null,
  },
  good: [
    { value: 1_250_050 },
    { expectedClose: '2028-02-29' },
    { expectedClose: '2027-09-08' },
    { contactId: 'abc' },
  ],
  bad: [
    { value: -1 },
    { value: 0.5 },
    { currency: 'gbp' },
    { stage: 'open' },
    { expectedClose: '2027-02-29' },
    { contactId: 'a/b' },
  ],
});

test('an import is read only by its importer, and its journal by nobody', async () => {
  const path = `${await plantStudio()}/imports/one`;
  await plant({
    [path]: { userId: 'author', state: 'running' },
    [`${path}/journal/page`]: { entries: '[]' },
  });

  expect(await whoCan((db) => getDoc(doc(db, path)))).toEqual(['author']);
  expect(await whoCan((db) => updateDoc(doc(db, path), { state: 'done', ...touched() }))).toEqual(
    [],
  );
  expect(await whoCan((db) => getDoc(doc(db, `${path}/journal/page`)))).toEqual([]);
});
