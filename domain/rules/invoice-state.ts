import { type Day, daysBetween } from '@domain/rules/dates';
import type { InvoiceFields } from '@domain/schemas/invoice';

export type InvoiceState = InvoiceFields['status'] | 'credited' | 'refund_due' | 'credit_note';

/** The stored statuses of an issued invoice that has a balance. */
export const UNPAID_STATUSES = ['sent', 'overdue'];

/** What the client still owes. Negative where they are due a refund. */
export function balanceOf({ status, corrects, amount, paid, credited }: InvoiceFields) {
  return status === 'draft' || corrects ? 0 : amount - paid - credited;
}

/** Zero or less until the due date has passed. */
export function daysLate({ dueAt }: Pick<InvoiceFields, 'dueAt'>, today: Day) {
  return dueAt ? daysBetween(dueAt, today) : 0;
}

/** Worked out from the date, so that it is right before the daily job has marked the invoice. */
export function invoiceState(invoice: InvoiceFields, today: Day): InvoiceState {
  if (invoice.status === 'draft') return 'draft';
  if (invoice.corrects) return 'credit_note';

  const balance = balanceOf(invoice);
  if (balance > 0) return daysLate(invoice, today) > 0 ? 'overdue' : 'sent';
  if (balance < 0) return 'refund_due';
  return invoice.credited === invoice.amount ? 'credited' : 'paid';
}

/** The status to store once the balance has moved. Only the daily job, which notifies, sets `overdue`. */
export function settledStatus(invoice: InvoiceFields): InvoiceFields['status'] {
  if (balanceOf(invoice) <= 0) return 'paid';
  return invoice.status === 'overdue' ? 'overdue' : 'sent';
}
