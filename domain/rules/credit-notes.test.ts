import fc from 'fast-check';
import { expect, test } from 'vitest';

import { Refusal } from '@domain/contracts/errors';
import { defaultBilling } from '@domain/rules/billing';
import { applyCredit, creditableByLine } from '@domain/rules/credit-notes';
import { issuedFields, newDraft } from '@domain/rules/invoice-drafts';
import { balanceOf, invoiceState } from '@domain/rules/invoice-state';
import { invoiceTotals } from '@domain/rules/invoice-totals';
import { applyPayment, withoutPayment } from '@domain/rules/payments';
import { sumOf } from '@domain/rules/sum';
import { invoiceLineSchema } from '@domain/schemas/invoice';

const TODAY = '2027-03-10';
const billing = defaultBilling({ name: 'Hart Architects', currency: 'GBP' });

function issue(lines) {
  const draft = newDraft({
    projectId: null,
    currency: 'GBP',
    buyer: billing.seller,
    lines: lines.map((line) => invoiceLineSchema.parse({ description: 'Work', ...line })),
  });
  return { id: 'one', ...draft, ...issuedFields(draft, billing, TODAY) };
}

function credit(invoice, amounts?) {
  const { creditNote, invoiceChange } = applyCredit(
    invoice,
    { reason: 'Agreed', amounts },
    billing,
    TODAY,
  );
  Object.assign(invoice, invoiceChange);
  return creditNote;
}

const anyLines = fc
  .array(
    fc.record({
      quantity: fc.integer({ min: -100, max: 900 }).map((hundredths) => hundredths / 100 || 1),
      unitPriceMinor: fc.nat(500_000),
      taxPct: fc.constantFrom(0, 5.5, 9.975, 20),
    }),
    { minLength: 1, maxLength: 5 },
  )
  .filter((lines) => invoiceTotals(lines).totalMinor > 0);
const anySteps = fc.array(
  fc.tuple(fc.constantFrom('pay', 'unpay', 'credit'), fc.integer({ min: 1, max: 110 })),
);

test('totals, payments and credit notes reconcile after any sequence of them', () => {
  fc.assert(
    fc.property(anyLines, anySteps, (lines, steps) => {
      const invoice = issue(lines);
      const documents = [invoice];
      const payments = [];
      const moves = {
        pay(part) {
          const amount = Math.round(balanceOf(invoice) * part) || 1;
          Object.assign(
            invoice,
            applyPayment(invoice, { amount, paidOn: TODAY, reference: '' }).invoiceChange,
          );
          payments.push(amount);
        },
        unpay() {
          Object.assign(invoice, withoutPayment(invoice, payments[0] ?? 0));
          payments.shift();
        },
        credit: (part) =>
          documents.push(
            credit(
              invoice,
              creditableByLine(invoice).map((left) => Math.trunc(left * part)),
            ),
          ),
      };

      for (const [move, pct] of steps) {
        try {
          moves[move](pct / 100);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
        const balance = sumOf(documents, (each) => each.amount) - sumOf(payments, Number);
        expect(balanceOf(invoice)).toBe(balance);
        expect(invoice.status).toBe(balance > 0 ? 'sent' : 'paid');
        expect(invoice.paid).toBeGreaterThanOrEqual(0);
        expect(invoice.credited).toBeLessThanOrEqual(invoice.amount);
      }

      if (invoice.credited < invoice.amount) documents.push(credit(invoice));
      for (const { taxPct } of invoice.taxes) {
        const atRate = documents
          .flatMap((each) => each.taxes)
          .filter((rate) => rate.taxPct === taxPct);
        expect([
          sumOf(atRate, (rate) => rate.netMinor),
          sumOf(atRate, (rate) => rate.taxMinor),
        ]).toEqual([0, 0]);
      }
      expect(invoiceState(invoice, TODAY)).toBe(invoice.paid > 0 ? 'refund_due' : 'credited');
    }),
    { numRuns: 300 },
  );
});

test('two halves that each round up give back only the tax that was charged', () => {
  const invoice = issue([{ quantity: 1, unitPriceMinor: 20_20, taxPct: 5 }]);
  expect([invoice.amount, credit(invoice, [10_10]).amount, credit(invoice).amount]).toEqual([
    21_21, -10_61, -10_60,
  ]);
  expect(() => credit(invoice)).toThrow('already been credited in full');
});

test('a credit cannot exceed a line, nor the total by leaving out a discount', () => {
  const invoice = issue([
    { quantity: 1, unitPriceMinor: 100_00, taxPct: 0 },
    { quantity: -1, unitPriceMinor: 10_00, taxPct: 0 },
  ]);
  expect(() => credit(invoice, [100_01, -10_00])).toThrow('no more than is left');
  expect(() => credit(invoice, [100_00, 0])).toThrow('at most £90.00');
});
