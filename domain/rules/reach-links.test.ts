import { expect, test } from 'vitest';

import { dialledNumber, mailLink } from '@domain/rules/reach-links';

test.each([
  ['+44 (0)117 496 0100', '+441174960100'],
  ['(+34) 600 12 34 56', '+34600123456'],
  ['(801) 555-0113 ext 5', '8015550113'],
  ['Office: 030/1234567, 0171 555', '0301234567'],
  ['ask Maya', ''],
])('%s dials %j', (phone, number) => expect(dialledNumber(phone)).toBe(number));

test('an address cannot add a subject to a mail', () => {
  expect(mailLink('a@x.example?subject=Hi')).toBe('mailto:a@x.example%3Fsubject%3DHi');
});
