import { expect, test } from 'vitest';

import { EDITABLE_COLLECTIONS } from '@domain/collections';
import { INHERITED_COLLECTIONS, isLastOwner } from '@domain/rules/membership';

test("a leaver's shared records are inherited, and their hours are not", () => {
  expect(INHERITED_COLLECTIONS).toEqual(expect.arrayContaining(EDITABLE_COLLECTIONS));
  expect(INHERITED_COLLECTIONS).not.toContain('timeEntries');
});

test('an owner who has left does not count as another owner', () => {
  const members = [
    { id: 'ana', role: 'owner', active: true },
    { id: 'ben', role: 'owner', active: false },
    { id: 'cy', role: 'member', active: true },
  ];
  expect(members.map(({ id }) => isLastOwner(members, id))).toEqual([true, false, false]);
});
