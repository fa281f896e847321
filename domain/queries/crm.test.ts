import { expect, test } from 'vitest';

import { findContacts } from '@domain/queries/contacts';
import { findDeals } from '@domain/queries/deals';
import { findLeads } from '@domain/queries/leads';
import { describeUnlinking, formatDealTotal } from '@domain/rules/crm';

const people = ['Søren Holm', 'Lena Weiß', 'Álvaro Gil'].map((name, index) => ({
  id: `p${index}`,
  name,
  ownerId: index === 0 ? 'olive' : 'milo',
  createdAt: index,
}));
const deals = people.map(({ id }, index) => ({
  title: `House ${index}`,
  contactId: id,
  stage: ['won', 'proposal', 'won'][index],
  value: [120_000, 50_050, 30_000][index],
  currency: ['GBP', 'EUR', 'GBP'][index],
  createdAt: index,
}));

test.each([
  ['alvaro', 2],
  ['SOREN', 0],
  ['weiss', 1],
])('searching for %s ignores case and accents in every list', (search, index) => {
  expect(findContacts(people, { search })).toEqual([people[index]]);
  expect(findLeads(people, { search })).toEqual([people[index]]);
  expect(findDeals(deals, { search }, people)).toEqual([deals[index]]);
});

test('contacts are alphabetical, and deals follow the pipeline', () => {
  expect(findContacts(people, { ownerId: 'milo' })).toEqual([people[2], people[1]]);
  expect(findDeals(deals, {})).toEqual([deals[1], deals[2], deals[0]]);
});

test('a total never adds currencies together', () => {
  expect(formatDealTotal(deals, 'GBP')).toBe('£1,500 + €500.50');
  expect(formatDealTotal([], 'GBP')).toBe('£0');
});

test('a delete names the first few linked records', () => {
  expect(describeUnlinking({ deal: [...'ABCDEF'], lead: [] })).toBe(
    'These are kept, but unlinked:\n• 6 deals: A, B, C, D, E and others',
  );
  expect(describeUnlinking({ deal: [] })).toBeUndefined();
});
