import { expect, test } from 'vitest';

import { buyerFrom } from '@domain/rules/billing';
import { blankLine, draftForm } from '@domain/schemas/invoice-forms';

function parseLine(fields) {
  const line = { ...blankLine('20'), description: 'Survey', unitPriceMinor: '10', ...fields };
  return draftForm('EUR').safeParse({
    buyer: buyerFrom(null),
    lines: [line],
    datedOn: null,
    dueAt: null,
    note: '',
  });
}

test.each([
  [
    { quantity: '-2,5', unitPriceMinor: '1.250,50', taxPct: '9,975' },
    { quantity: -2.5, unitPriceMinor: 1250_50, taxPct: 9.975 },
  ],
  [{ quantity: '0:50', baseQuantity: 60 }, { quantity: 50 }],
])('reads %j', (typed, line) => expect(parseLine(typed).data.lines).toMatchObject([line]));

test.each([
  ['quantity', '0'],
  ['quantity', '1,000'],
  ['quantity', 'two'],
  ['unitPriceMinor', ''],
  ['unitPriceMinor', 'Call for quote'],
  ['taxPct', '9.9751'],
  ['taxPct', '101'],
])('refuses the %s %j, beside its field', (field, text) => {
  expect(parseLine({ [field]: text }).error.issues).toMatchObject([{ path: ['lines', 0, field] }]);
});
