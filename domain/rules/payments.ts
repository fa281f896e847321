import { Refusal } from '@domain/contracts/errors';
import { balanceOf, settledStatus } from '@domain/rules/invoice-state';
import { formatMoney } from '@domain/rules/money';
import type { InvoiceFields, PaymentFields } from '@domain/schemas/invoice';

/** Why an invoice cannot take a payment or, for a negative amount, a refund. Null if it can. */
export function paymentProblem(invoice: InvoiceFields, amount: number) {
  if (invoice.status === 'draft') return 'Issue the invoice before recording a payment';

  const isRefund = amount < 0;
  const most = isRefund ? -balanceOf(invoice) : balanceOf(invoice);
  const left = `is left to ${isRefund ? 'refund' : 'pay'} on ${invoice.number}`;
  if (most <= 0) return `Nothing ${left}`;
  return Math.abs(amount) > most ? `Only ${formatMoney(most, invoice.currency)} ${left}` : null;
}

function movePaid(invoice: InvoiceFields, delta: number) {
  const paid = invoice.paid + delta;
  return { paid, status: settledStatus({ ...invoice, paid }) };
}

/** The payment to store, and what it changes on its invoice. */
export function applyPayment(invoice: InvoiceFields & { id: string }, fields: PaymentFields) {
  const problem = paymentProblem(invoice, fields.amount);
  if (problem) throw new Refusal('failed-precondition', `${problem}.`);

  const payment = {
    ...fields,
    currency: invoice.currency,
    invoiceId: invoice.id,
    invoiceNumber: invoice.number ?? '',
    buyerName: invoice.buyer.name,
  };
  return { payment, invoiceChange: movePaid(invoice, fields.amount) };
}

/** What removing a payment changes on its invoice. */
export function withoutPayment(invoice: InvoiceFields, amount: number) {
  if (amount > invoice.paid)
    throw new Refusal(
      'failed-precondition',
      'Part of this payment was refunded. Remove the refund first.',
    );
  return movePaid(invoice, -amount);
}
