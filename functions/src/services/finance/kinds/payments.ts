import { Refusal } from '@domain/contracts/errors';
import { formatDay } from '@domain/rules/dates';
import { balanceOf } from '@domain/rules/invoice-state';
import { paymentName } from '@domain/rules/invoice-words';
import { formatMoney } from '@domain/rules/money';
import { applyPayment, withoutPayment } from '@domain/rules/payments';
import type { Invoice, PaymentFields } from '@domain/schemas/invoice';
import { deletion, edit } from '@server/services/actions/changes';
import { factRows } from '@server/services/actions/preview';
import type { Planner } from '@server/services/finance/kinds/planner';
import { requireRecord } from '@server/services/store/records';
import { todayOf } from '@server/services/studio/today';

function describe(verb: string, invoice: Invoice, payment: PaymentFields, paidAfter: number) {
  const money = (minor: number) => formatMoney(minor, invoice.currency);
  return {
    title: `${verb} a ${paymentName({ ...invoice, ...payment })} on ${invoice.number}`,
    target: { collection: 'invoices' as const, id: invoice.id },
    preview: [
      ...factRows({
        Client: invoice.buyer.name,
        Date: formatDay(payment.paidOn),
        Reference: payment.reference,
      }),
      {
        label: 'Balance',
        before: money(balanceOf(invoice)),
        after: money(balanceOf({ ...invoice, paid: paidAfter })),
      },
    ],
  };
}

export const planRecordPayment: Planner<'payment.record'> = async (context, payload) => {
  const invoice = await requireRecord(context, 'invoices', payload.invoiceId);
  const today = todayOf(context);
  const { amount = Math.max(0, balanceOf(invoice)), paidOn = today, reference = '' } = payload;
  if (paidOn > today)
    throw new Refusal('invalid-argument', 'A payment cannot be dated in the future.');

  const { payment, invoiceChange } = applyPayment(invoice, { amount, paidOn, reference });
  return {
    ...describe('Record', invoice, payment, invoiceChange.paid),
    changes: [
      {
        collection: 'payments',
        id: context.actionId,
        ownerId: context.me.id,
        before: null,
        after: payment,
      },
      edit('invoices', invoice, invoiceChange),
    ],
  };
};

export const planRemovePayment: Planner<'payment.remove'> = async (context, { paymentId }) => {
  const payment = await requireRecord(context, 'payments', paymentId);
  const invoice = await requireRecord(context, 'invoices', payment.invoiceId);
  const invoiceChange = withoutPayment(invoice, payment.amount);
  const removal = await deletion(context, 'payments', payment);
  return {
    ...describe('Remove', invoice, payment, invoiceChange.paid),
    changes: [
      ...removal.map((change) => ({ ...change, ownerId: context.me.id })),
      edit('invoices', invoice, invoiceChange),
    ],
  };
};
