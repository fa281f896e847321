import { type Day, formatDay } from '@domain/rules/dates';
import { balanceOf, daysLate } from '@domain/rules/invoice-state';
import { invoiceName } from '@domain/rules/invoice-words';
import { formatMoney } from '@domain/rules/money';
import { sentenceCase } from '@domain/rules/words';
import type { InvoiceFields } from '@domain/schemas/invoice';

type Sender = { name: string; studioName: string; today: Day };

function letter(invoice: InvoiceFields, sender: Sender, ...paragraphs: string[]) {
  const bankDetails = balanceOf(invoice) > 0 && invoice.seller?.bankDetails;
  return [
    `Dear ${invoice.buyer.name},`,
    ...paragraphs,
    bankDetails && `Please quote ${invoice.number} when you pay:\n${bankDetails}`,
    `Kind regards,\n${sender.name}\n${sender.studioName}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function standing(invoice: InvoiceFields, today: Day) {
  const balance = balanceOf(invoice);
  if (invoice.corrects) return `It corrects invoice ${invoice.corrects.number}.`;
  if (balance <= 0 || !invoice.dueAt) return 'There is nothing left to pay.';

  const due = `${daysLate(invoice, today) > 0 ? 'was' : 'is'} due on ${formatDay(invoice.dueAt)}`;
  if (balance === invoice.amount) return `Payment ${due}.`;
  return `The remaining ${formatMoney(balance, invoice.currency)} ${due}.`;
}

function nameAndTotal(invoice: InvoiceFields) {
  return `${invoiceName(invoice)} for ${formatMoney(Math.abs(invoice.amount), invoice.currency)}`;
}

/** The mail that an invoice or a credit note goes out with. */
export function coverMail(invoice: InvoiceFields, sender: Sender) {
  return {
    subject: `${sentenceCase(invoiceName(invoice))} from ${sender.studioName}`,
    body: letter(
      invoice,
      sender,
      `Please find attached ${nameAndTotal(invoice)}. ${standing(invoice, sender.today)}`,
    ),
  };
}

export function reminderMail(invoice: InvoiceFields, sender: Sender) {
  return {
    subject: `Reminder: ${invoiceName(invoice)} from ${sender.studioName}`,
    body: letter(
      invoice,
      sender,
      `This is a reminder about ${nameAndTotal(invoice)}, which is attached. ${standing(invoice, sender.today)}`,
      'If you have already paid, thank you, and please ignore this message.',
    ),
  };
}
