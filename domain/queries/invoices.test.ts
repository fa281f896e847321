import { expect, test } from 'vitest';

import { buildInvoice } from '@dev/seed/build-invoice';
import { overdueInvoices, unpaidByAge, whoOwesWhat } from '@domain/queries/invoices';
import { addDays } from '@domain/rules/dates';

const TODAY = '2027-06-15';

const invoice = (daysLate, fields = {}) =>
  buildInvoice({
    project: { id: 'loft', name: 'Ana Ruiz' },
    amount: 100_00,
    status: 'sent',
    issued: '2027-01-04',
    dueAt: addDays(TODAY, -daysLate),
    ...fields,
  });

test('only an issued invoice with a balance, past its day, is overdue', () => {
  const late = invoice(1);
  const others = [
    invoice(9, { status: 'draft' }),
    invoice(9, { status: 'paid' }),
    invoice(-9),
    invoice(0),
  ];
  expect(overdueInvoices([...others, late], TODAY)).toEqual([late]);
});

test('each unpaid invoice is in exactly one age band', () => {
  const bands = unpaidByAge(
    [0, 1, 30, 31, 60, 61, 90, 91].map((days) => invoice(days)),
    TODAY,
  );
  expect(bands.map((band) => band.count)).toEqual([1, 2, 2, 2, 1]);
});

test('debts are net of payments, and are not added across currencies', () => {
  const invoices = [{ ...invoice(5), paid: 30_00 }, invoice(-5), invoice(5, { currency: 'EUR' })];
  expect(whoOwesWhat(invoices, TODAY)).toMatchObject([
    { name: 'Ana Ruiz', currency: 'EUR', owed: 100_00, overdue: 100_00 },
    { name: 'Ana Ruiz', currency: 'GBP', owed: 170_00, overdue: 70_00 },
  ]);
});
