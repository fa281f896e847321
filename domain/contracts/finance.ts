import { z } from 'zod';

import { mailWordingSchema } from '@domain/contracts/assistant';
import { defineCall, type FileInCall } from '@domain/contracts/define-call';
import { FEE_REPORTS_PER_CALL, INVOICE_MAX_LINES } from '@domain/limits/finance';
import type { FeeReport } from '@domain/queries/fees';
import type { KpiReport } from '@domain/rules/kpis';
import { PERIOD_UNITS } from '@domain/rules/periods';
import { billingDetailsFields, feeFields, ratesFields } from '@domain/schemas/billing';
import { currencyField, emailField, idField } from '@domain/schemas/fields';
import { bookDayField, signedAmountField } from '@domain/schemas/finance-fields';
import { creditReasonField, draftFields, paymentFields } from '@domain/schemas/invoice';
import { timeEntryFields } from '@domain/schemas/time-entry';

const invoiceRef = z.object({ invoiceId: idField });

/** The month, quarter or year that holds `day`. */
const periodChoice = z.object({ unit: z.enum(PERIOD_UNITS), day: bookDayField });
export type PeriodChoice = z.infer<typeof periodChoice>;

export const financeCalls = {
  kpis: defineCall<KpiReport>()('owner', periodChoice),
  feeReports: defineCall<FeeReport[]>()(
    'owner',
    z.object({ projectIds: z.array(idField).max(FEE_REPORTS_PER_CALL) }),
  ),
  saveFee: defineCall()('owner', feeFields.extend({ projectId: idField })),
  saveRates: defineCall()('owner', ratesFields),
  saveBillingDetails: defineCall()('owner', billingDetailsFields),
  invoicePdf: defineCall<FileInCall>()('owner', invoiceRef),
  invoicesCsv: defineCall<FileInCall>()('owner', periodChoice),
  paymentsCsv: defineCall<FileInCall>()('owner', periodChoice),
  /** Refuses, with the reason, where the studio cannot mail its clients. */
  checkInvoiceMail: defineCall()('owner', z.object({})),
};

export const invoiceMailFields = mailWordingSchema.extend({ to: emailField });
/** Whatever is left out is drafted from the invoice. */
const invoiceMail = invoiceRef.extend(invoiceMailFields.partial().shape);

export const financeActions = {
  /** Billable, today and outside any phase, unless given. */
  'time.log': timeEntryFields.partial({ phaseId: true, day: true, billable: true, note: true }),
  'time.delete': z.object({ entryId: idField }),
  'invoice.draft': z.discriminatedUnion('from', [
    // With no `phaseId`, every phase. For hours, null means those outside any phase.
    z.object({ from: z.literal('phase'), projectId: idField, phaseId: idField.optional() }),
    z.object({ from: z.literal('hours'), projectId: idField, phaseId: idField.nullish() }),
    draftFields.partial({ buyer: true, datedOn: true, dueAt: true, note: true }).extend({
      from: z.literal('lines'),
      projectId: idField.nullable(),
      currency: currencyField,
    }),
  ]),
  'invoice.change': invoiceRef.extend(draftFields.shape),
  'invoice.delete': invoiceRef,
  'invoice.issue': invoiceRef,
  'invoice.credit': invoiceRef.extend({
    reason: creditReasonField,
    /** Before tax, for each of the invoice's lines. All that is left, unless given. */
    amounts: z.array(signedAmountField).max(INVOICE_MAX_LINES).optional(),
  }),
  'invoice.email': invoiceMail,
  'invoice.remind': invoiceMail,
  /** The whole balance, today, unless given. */
  'payment.record': invoiceRef.extend(paymentFields.partial().shape),
  'payment.remove': z.object({ paymentId: idField }),
};
