import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  isAddressedToColleague,
  mentionsIn,
  splitAtMentions,
  typedMentionStart,
} from '@domain/rules/mentions';

const milo = { type: 'member', id: 'milo', label: 'Milo Grant' };
const ida = { type: 'member', id: 'ida', label: 'Ida' };
const mill = { type: 'project', id: 'mill', label: 'Mill' };
const millHouse = { type: 'project', id: 'mill-house', label: 'Mill House (phase 2)' };
const mentions = [milo, ida, mill, millHouse];

test('a mention is the longest whole label after an "@", and counts once', () => {
  expect(mentionsIn({ text: '@Mill House (phase 2), @Mill and @Mill', mentions })).toEqual([
    millHouse,
    mill,
  ]);
  expect(mentionsIn({ text: '@Miller, Mill, @Milo Gran', mentions })).toEqual([]);
});

test('splitting loses no text', () => {
  const word = fc.oneof(fc.string(), fc.constantFrom('@', '@Ida', '@Mill', '@Milo Grant', ' '));
  fc.assert(
    fc.property(fc.array(word), (words) => {
      const text = words.join('');
      expect(
        splitAtMentions({ text, mentions })
          .map((piece) => piece.text)
          .join(''),
      ).toBe(text);
    }),
  );
});

test.each([
  ['@Milo Grant can you look at @Mill?', true],
  ['What do you think, @Ida?', true],
  ['Thanks @Ida', true],
  ['@Ida please give this to @Milo Grant', true],
  ['Assign @Mill to @Milo Grant', false],
  ['Which deadlines are for @Ida and @Milo Grant?', false],
  ["List @Ida's leads", false],
  ['How many leads does @Ida have?', false],
  ['@Mill how is it going?', false],
])('"%s" is for a colleague: %s', (text, expected) => {
  expect(isAddressedToColleague({ text, mentions, authorId: 'olive' })).toBe(expected);
});

test.each([
  ['', '@', 0],
  ['ask ', 'ask @', 4],
  ['ask  now', 'ask @ now', 4],
  ['ana', 'ana@', null],
  ['', 'pasted @text', null],
  ['@a', '@', null],
])('typing from "%s" to "%s" starts a mention at %s', (before, after, expected) => {
  expect(typedMentionStart(before, after)).toBe(expected);
});
