import fc from 'fast-check';
import { expect, test } from 'vitest';

import { AMOUNT_MAX_MINOR } from '@domain/limits';
import { formatMoney, toMajorText } from '@domain/rules/money';
import { parseAmount } from '@domain/rules/parse-amount';
import { amountTextField } from '@domain/schemas/amount-text';

test.each([
  ['12,500.50', 1_250_050],
  ['12.500,50', 1_250_050],
  ['120,33', 12_033],
  ['12.500', 1_250_000],
  ['12,500', 1_250_000],
  ['1.250.000', 125_000_000],
  ['1,20,000', 12_000_000],
  ['12\u202f500,5 €', 1_250_050],
  ['CHF 1’200.–', 120_000],
  ['US$ 850', 85_000],
  ['0.125', 13],
  ['1234.567', 123_457],
  ['.5', 50],
  ['0', 0],
  ['−625,743.54', -62_574_354],
  ['-£40', -4000],
])('reads %s', (text, minor) => expect(parseAmount(text, 'EUR')).toBe(minor));

test.each(['', '.', '€', 'TBD', 'Ask us', '12k', '1e5', '1,2,3', '1.2.3', '10-20', '12 50'])(
  'does not guess at "%s"',
  (text) => expect(parseAmount(text, 'EUR')).toBeNull(),
);

test('reads back every amount that Lintel writes', () => {
  const amounts = fc.integer({ min: -AMOUNT_MAX_MINOR, max: AMOUNT_MAX_MINOR });
  fc.assert(
    fc.property(amounts, fc.constantFrom('GBP', 'JPY', 'KWD', 'CAD'), (minor, currency) => {
      expect(parseAmount(toMajorText(minor, currency), currency)).toBe(minor);
      expect(parseAmount(formatMoney(minor, currency), currency)).toBe(minor);
    }),
  );
});

test('reads amounts as each locale formats them', () => {
  const locales = fc.constantFrom('en', 'de', 'de-CH', 'es', 'fr', 'it', 'en-IN');
  fc.assert(
    fc.property(fc.nat(), locales, (minor, locale) => {
      expect(parseAmount((minor / 100).toLocaleString(locale), 'EUR')).toBe(minor);
    }),
  );
});

test('a form field says what is wrong with an amount', () => {
  const problem = (text) => amountTextField('GBP').safeParse(text).error?.issues[0].message;
  expect(['soon', '-1', '1.000,50'].map(problem)).toEqual([
    'Enter an amount, such as 12,500.50',
    'The amount cannot be negative',
    undefined,
  ]);
});
