import { Refusal } from '@domain/contracts/errors';
import { coverMail, reminderMail } from '@domain/rules/invoice-mail';
import { balanceOf } from '@domain/rules/invoice-state';
import { invoiceName } from '@domain/rules/invoice-words';
import { formatMoney } from '@domain/rules/money';
import type { Invoice } from '@domain/schemas/invoice';
import type { Plan, PlanContext } from '@server/services/actions/kind';
import { factRows } from '@server/services/actions/preview';
import type { Planner } from '@server/services/finance/kinds/planner';
import { invoicePdf, invoicePdfName } from '@server/services/finance/pdf/invoice-pdf';
import { requireRecord } from '@server/services/store/records';
import { todayOf } from '@server/services/studio/today';

type Payload = Parameters<Planner<'invoice.email'>>[1];

function planMail(
  context: PlanContext,
  invoice: Invoice,
  payload: Payload,
  write: typeof coverMail,
): Omit<Plan, 'title'> {
  const { me, studio, ports } = context;
  const to = payload.to ?? invoice.buyer.email;
  if (!to)
    throw new Refusal(
      'failed-precondition',
      `${invoice.number} has no email address for ${invoice.buyer.name}. Open the invoice to send it to one.`,
    );

  const drafted = write(invoice, {
    name: me.name,
    studioName: studio.name,
    today: todayOf(context),
  });
  return {
    target: { collection: 'invoices', id: invoice.id },
    // With the balance on the card, a payment that arrives first makes the proposal stale.
    preview: factRows({
      Balance: invoice.corrects ? null : formatMoney(balanceOf(invoice), invoice.currency),
    }),
    mail: {
      to,
      subject: payload.subject ?? drafted.subject,
      body: payload.body ?? drafted.body,
      attachmentNames: [invoicePdfName(invoice)],
      loadAttachments: async () => [await invoicePdf({ studio, ports }, invoice)],
    },
  };
}

export const planEmailInvoice: Planner<'invoice.email'> = async (context, payload) => {
  const invoice = await requireRecord(context, 'invoices', payload.invoiceId);
  if (invoice.status === 'draft')
    throw new Refusal('failed-precondition', 'Issue the invoice before emailing it.');
  return {
    title: `Email ${invoiceName(invoice)} to ${invoice.buyer.name}`,
    ...planMail(context, invoice, payload, coverMail),
  };
};

export const planRemind: Planner<'invoice.remind'> = async (context, payload) => {
  const invoice = await requireRecord(context, 'invoices', payload.invoiceId);
  if (balanceOf(invoice) <= 0)
    throw new Refusal('failed-precondition', `Nothing is owed on ${invoice.number ?? 'a draft'}.`);
  return {
    title: `Remind ${invoice.buyer.name} of ${invoiceName(invoice)}`,
    ...planMail(context, invoice, payload, reminderMail),
  };
};
