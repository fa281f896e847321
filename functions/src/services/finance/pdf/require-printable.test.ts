import { expect, test } from 'vitest';

import { formatMoney } from '@domain/rules/money';
import { missingGlyph } from '@server/services/finance/pdf/fonts';
import { requirePrintable } from '@server/services/finance/pdf/require-printable';

const party = { name: 'Nguyễn Jiří', address: 'Αθήνα\n\tКиїв\u200e', email: '', taxId: '' };
const seller = { ...party, bankDetails: '' };
const draft = { buyer: party, lines: [{ description: '12 m² – “oak”' }], note: '', number: null };

test('Latin, Greek, Cyrillic and every currency’s sign can be printed', async () => {
  await expect(requirePrintable(draft, seller)).resolves.toBeUndefined();
  const amounts = Intl.supportedValuesOf('currency').map((code) => formatMoney(-1, code));
  expect(await missingGlyph(amounts.join())).toBeUndefined();
});

test.each([
  ['“山” in the client’s name. Use', { buyer: { ...party, name: '山田' } }, {}],
  ['“ش” in line 1', { lines: [{ description: 'شركة' }] }, {}],
  ['“🏠” in the note. Credit the invoice', { note: 'Thanks 🏠', number: 'INV-0001' }, {}],
  ['“은” in your billing details', {}, { bankDetails: '은행' }],
])('the PDF cannot print %s', (words, invoice, billing) =>
  expect(requirePrintable({ ...draft, ...invoice }, { ...seller, ...billing })).rejects.toThrow(
    words,
  ),
);
