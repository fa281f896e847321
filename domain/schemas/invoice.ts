import { z } from 'zod';

import { NAME_MAX_CHARS } from '@domain/limits';
import {
  INVOICE_MAX_LINES,
  INVOICE_MAX_TIME_ENTRIES,
  INVOICE_NOTE_MAX_CHARS,
  LINE_DESCRIPTION_MAX_CHARS,
  LINE_MAX_QUANTITY,
  QUANTITY_MAX_DECIMALS,
} from '@domain/limits/finance';
import { sellerSchema } from '@domain/schemas/billing';
import { currencyField, idField, recordShape, textField } from '@domain/schemas/fields';
import {
  bookDayField,
  partySchema,
  signedAmountField,
  taxPctField,
  withDecimals,
} from '@domain/schemas/finance-fields';

/** The `baseQuantity` of a line of time: its quantity is minutes, and its price is for an hour. */
export const PER_HOUR = 60;

export const invoiceLineSchema = z.object({
  description: textField(LINE_DESCRIPTION_MAX_CHARS).min(1, 'Describe this line'),
  quantity: withDecimals(z.number('Enter a quantity'), QUANTITY_MAX_DECIMALS)
    .refine((quantity) => quantity !== 0, 'The quantity cannot be zero')
    .refine((quantity) => Math.abs(quantity) <= LINE_MAX_QUANTITY, 'That quantity is too large'),
  baseQuantity: z.literal([1, PER_HOUR]).default(1),
  unitPriceMinor: signedAmountField,
  taxPct: taxPctField,
  /** The phase whose fee this line bills. */
  phaseId: idField.nullable().default(null),
  timeEntryIds: z.array(idField).max(INVOICE_MAX_TIME_ENTRIES).default([]),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

/** What an owner can change until the invoice is issued. */
export const draftFields = z.object({
  buyer: partySchema,
  lines: z
    .array(invoiceLineSchema)
    .min(1, 'Add at least one line')
    .max(INVOICE_MAX_LINES, `An invoice has at most ${INVOICE_MAX_LINES} lines`),
  /** Null for the day on which it is issued. */
  datedOn: bookDayField.nullable(),
  /** Null on a draft for the studio's payment terms, and on a credit note. */
  dueAt: bookDayField.nullable(),
  note: textField(INVOICE_NOTE_MAX_CHARS),
});
export type DraftFields = z.infer<typeof draftFields>;

/** An invoice, or a credit note, whose amounts are negative. Amounts are in minor units. */
const invoiceFields = draftFields.extend({
  projectId: idField.nullable(),
  currency: currencyField,
  /** `sent` means issued. It may lag behind the date, so show `invoiceState` instead. */
  status: z.enum(['draft', 'sent', 'paid', 'overdue']),
  net: z.int(),
  taxes: z.array(z.object({ taxPct: z.number(), netMinor: z.int(), taxMinor: z.int() })),
  /** With tax. */
  amount: z.int(),
  // These three are set at issue.
  number: z.string().nullable(),
  issuedOn: bookDayField.nullable(),
  seller: sellerSchema.nullable(),
  /** Payments less refunds. */
  paid: z.int(),
  /** What credit notes have taken off, with tax. */
  credited: z.int(),
  /** The same for each line, before tax. Empty until the first credit note. */
  creditedByLine: z.array(z.int()),
  /** On a credit note: the invoice that it corrects. */
  corrects: z.object({ id: idField, number: z.string() }).nullable(),
});
export const invoiceSchema = invoiceFields.extend(recordShape);
export type InvoiceFields = z.infer<typeof invoiceFields>;
export type Invoice = z.infer<typeof invoiceSchema>;

export const creditReasonField = draftFields.shape.note.min(1, 'Say why it is credited');

export const paymentFields = z.object({
  /** Negative for a refund. */
  amount: signedAmountField.refine((minor) => minor !== 0, 'Enter an amount above zero'),
  paidOn: bookDayField,
  reference: textField(NAME_MAX_CHARS),
});
export const paymentSchema = paymentFields.extend({
  ...recordShape,
  currency: currencyField,
  invoiceId: idField,
  // An issued invoice never changes, so lists of payments need not look it up.
  invoiceNumber: z.string(),
  buyerName: z.string(),
});
export type PaymentFields = z.infer<typeof paymentFields>;
export type Payment = z.infer<typeof paymentSchema>;
