import { z } from 'zod';

import { INVOICE_MAX_LINES } from '@domain/limits/finance';
import { creditableByLine, isCreditable } from '@domain/rules/credit-notes';
import type { Day } from '@domain/rules/dates';
import { balanceOf } from '@domain/rules/invoice-state';
import { formatQuantity } from '@domain/rules/invoice-words';
import { formatMoney, toMajorText } from '@domain/rules/money';
import { paymentProblem } from '@domain/rules/payments';
import { amountTextField } from '@domain/schemas/amount-text';
import { signedAmountField, taxPctField } from '@domain/schemas/finance-fields';
import {
  AMOUNT_MESSAGE,
  chosenDay,
  durationText,
  numberText,
  optionalAmountText,
} from '@domain/schemas/finance-text';
import {
  creditReasonField,
  draftFields,
  type InvoiceFields,
  type InvoiceLine,
  invoiceLineSchema,
  paymentFields,
  PER_HOUR,
} from '@domain/schemas/invoice';

/** "1,000" is a thousand to some and one to others. */
const AMBIGUOUS_COMMA = /^\s*-?[1-9]\d{0,2},\d{3}\s*$/;

function lineForm(currency: string) {
  const { quantity } = invoiceLineSchema.shape;
  const line = invoiceLineSchema.extend({
    unitPriceMinor: optionalAmountText(currency)
      .pipe(z.number(AMOUNT_MESSAGE))
      .pipe(signedAmountField),
    taxPct: numberText.pipe(taxPctField),
  });
  const countText = z
    .string()
    .refine(
      (text) => !AMBIGUOUS_COMMA.test(text),
      'Leave out the comma, or use a point for decimals',
    );
  return z.discriminatedUnion('baseQuantity', [
    line.extend({
      baseQuantity: z.literal(1),
      quantity: countText.pipe(numberText).pipe(quantity),
    }),
    line.extend({ baseQuantity: z.literal(PER_HOUR), quantity: durationText.pipe(quantity) }),
  ]);
}

export function draftForm(currency: string) {
  return draftFields
    .extend({ lines: z.array(lineForm(currency)).min(1).max(INVOICE_MAX_LINES) })
    .refine(({ datedOn, dueAt }) => !datedOn || !dueAt || dueAt >= datedOn, {
      path: ['dueAt'],
      error: 'The due date is before the invoice date',
    });
}
export type DraftText = z.input<ReturnType<typeof draftForm>>;
export type LineText = DraftText['lines'][number];

/** The lines that are complete, for a running total while the rest is typed. */
export function completeLines(lines: LineText[], currency: string) {
  const schema = lineForm(currency);
  return lines.flatMap((line) => schema.safeParse({ ...line, description: 'Any' }).data ?? []);
}

export function blankLine(taxPct: string): LineText {
  return { description: '', quantity: '1', baseQuantity: 1, unitPriceMinor: '', taxPct };
}

export function toLineText(line: InvoiceLine, currency: string): LineText {
  return {
    ...line,
    quantity: formatQuantity(line),
    unitPriceMinor: toMajorText(line.unitPriceMinor, currency),
    taxPct: String(line.taxPct),
  };
}

/** On an invoice that is due a refund, the amount is the refund. */
export function paymentForm(invoice: InvoiceFields, today: Day) {
  return paymentFields.extend({
    amount: amountTextField(invoice.currency)
      .transform((minor) => (balanceOf(invoice) < 0 ? -minor : minor))
      .pipe(paymentFields.shape.amount)
      .superRefine((amount, context) => {
        const problem = paymentProblem(invoice, amount);
        if (problem) context.addIssue(problem);
      }),
    paidOn: chosenDay.refine((day) => day <= today, 'That date is in the future'),
  });
}

export function creditForm(invoice: InvoiceFields) {
  const { currency } = invoice;
  return z.object({
    reason: creditReasonField,
    amounts: z
      .array(optionalAmountText(currency).transform((minor) => minor ?? 0))
      .superRefine((amounts, context) =>
        creditableByLine(invoice).forEach((left, index) => {
          if (isCreditable(amounts[index] ?? 0, left)) return;
          context.addIssue({
            code: 'custom',
            path: [index],
            message: `Use an amount from 0 to ${formatMoney(left, currency)}`,
          });
        }),
      ),
  });
}
