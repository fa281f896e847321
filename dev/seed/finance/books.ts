import type { Demo } from '@dev/seed/demo';
import { applyCredit } from '@domain/rules/credit-notes';
import { issuedFields } from '@domain/rules/invoice-drafts';
import { balanceOf, invoiceState } from '@domain/rules/invoice-state';
import { applyPayment } from '@domain/rules/payments';
import type { Billing } from '@domain/schemas/billing';
import type { Invoice, InvoiceFields, Payment } from '@domain/schemas/invoice';

/** A draft and what became of it. */
export type Bill = {
  id: string;
  draft: InvoiceFields;
  daysAgo: number;
  fate: 'draft' | 'unpaid' | 'part-paid' | 'paid' | 'credited';
};

/** Takes the bills through the product's own rules, oldest first, so that numbers and sums agree. */
export function keepBooks({ day, ago }: Demo, bills: Bill[], opening: Billing) {
  const billing = { ...opening };
  const invoices: Partial<Invoice>[] = [];
  const payments: Partial<Payment>[] = [];

  for (const { id, draft, daysAgo, fate } of bills.toSorted((a, b) => b.daysAgo - a.daysAgo)) {
    const invoice = { ...draft, id, createdAt: ago(daysAgo) };
    invoices.push(invoice);
    if (fate === 'draft') continue;

    Object.assign(invoice, issuedFields(draft, billing, day(-daysAgo)));
    billing.invoicesIssued += 1;
    const laterDaysAgo = Math.max(1, daysAgo - 12 - (billing.invoicesIssued % 5) * 4);

    if (fate === 'credited') {
      const credit = applyCredit(
        invoice,
        { reason: 'These costs were already covered by the fee.' },
        billing,
        day(-laterDaysAgo),
      );
      billing.creditNotesIssued += 1;
      invoices.push({ ...credit.creditNote, createdAt: ago(laterDaysAgo) });
      Object.assign(invoice, credit.invoiceChange);
    } else if (fate !== 'unpaid') {
      const amount = Math.round(balanceOf(invoice) * (fate === 'paid' ? 1 : 0.4));
      const { payment, invoiceChange } = applyPayment(invoice, {
        amount,
        paidOn: day(-laterDaysAgo),
        reference: 'Bank transfer',
      });
      payments.push({ ...payment, createdAt: ago(laterDaysAgo) });
      Object.assign(invoice, invoiceChange);
    }
    if (invoiceState(invoice, day(0)) === 'overdue') invoice.status = 'overdue';
  }
  return { billing, invoices, payments };
}
