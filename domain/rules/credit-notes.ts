import { Refusal } from '@domain/contracts/errors';
import { nextCreditNoteNumber } from '@domain/rules/billing';
import type { Day } from '@domain/rules/dates';
import { newDraft } from '@domain/rules/invoice-drafts';
import { settledStatus } from '@domain/rules/invoice-state';
import { invoiceTotals, lineNet } from '@domain/rules/invoice-totals';
import { formatMoney } from '@domain/rules/money';
import { sumOf } from '@domain/rules/sum';
import type { Billing } from '@domain/schemas/billing';
import type { InvoiceFields, InvoiceLine } from '@domain/schemas/invoice';

/** For each line, what has not been credited yet, before tax. */
export function creditableByLine({ lines, creditedByLine }: InvoiceFields) {
  return lines.map((line, index) => lineNet(line) - (creditedByLine[index] ?? 0));
}

/** A discount line is negative, and so is what can be credited of it. */
export function isCreditable(amount: number, left: number) {
  return amount >= Math.min(0, left) && amount <= Math.max(0, left);
}

function creditLines({ lines }: InvoiceFields, amounts: readonly number[]) {
  return lines.flatMap((line, index): InvoiceLine[] => {
    const amount = amounts[index] ?? 0;
    if (amount === 0) return [];
    const whole = { ...line, quantity: -line.quantity, timeEntryIds: [] };
    if (amount === lineNet(line)) return [whole];
    return [{ ...whole, quantity: -1, baseQuantity: 1, unitPriceMinor: amount }];
  });
}

/**
 * The lines and totals of a credit of `amounts`, one for each line. Its tax is the tax on everything
 * credited so far less what earlier notes gave back, so that parts add up to the invoice exactly.
 */
export function priceCredit(invoice: InvoiceFields, amounts: readonly number[]) {
  const lines = creditLines(invoice, amounts);
  const earlier = creditLines(invoice, invoice.creditedByLine);
  const taxAt = (taxPct: number, among: InvoiceLine[]) =>
    invoiceTotals(among.filter((line) => line.taxPct === taxPct)).taxMinor;

  const { netMinor, taxes: rates } = invoiceTotals(lines);
  const taxes = rates.map((rate) => ({
    ...rate,
    taxMinor: taxAt(rate.taxPct, [...earlier, ...lines]) - taxAt(rate.taxPct, earlier),
  }));
  return { lines, net: netMinor, taxes, amount: netMinor + sumOf(taxes, (rate) => rate.taxMinor) };
}

function cannotCredit(reason: string) {
  return new Refusal('failed-precondition', reason);
}

/** The credit note to store, and what it changes on its invoice. With no `amounts`, all that is left. */
export function applyCredit(
  invoice: InvoiceFields & { id: string },
  { reason, amounts = creditableByLine(invoice) }: { reason: string; amounts?: number[] },
  billing: Billing,
  today: Day,
) {
  const { id, number, projectId, currency, buyer } = invoice;
  if (!number || invoice.corrects) throw cannotCredit('Only an issued invoice can be credited.');

  const most = invoice.amount - invoice.credited;
  const left = creditableByLine(invoice);
  if (most === 0) throw cannotCredit(`${number} has already been credited in full.`);
  if (
    amounts.length !== left.length ||
    amounts.some((amount, index) => !isCreditable(amount, left[index] ?? 0))
  )
    throw cannotCredit('Give each line an amount that is no more than is left of it.');

  const priced = priceCredit(invoice, amounts);
  if (priced.amount >= 0 || -priced.amount > most)
    throw cannotCredit(
      `Credit more than zero and at most ${formatMoney(most, currency)}, with tax.`,
    );

  const creditNote: InvoiceFields = {
    ...newDraft({ projectId, currency, buyer, lines: priced.lines, note: reason }),
    ...priced,
    status: 'paid',
    number: nextCreditNoteNumber(billing),
    issuedOn: today,
    seller: billing.seller,
    corrects: { id, number },
  };
  const credited = invoice.credited - priced.amount;
  return {
    creditNote,
    invoiceChange: {
      credited,
      creditedByLine: amounts.map((amount, index) => amount + (invoice.creditedByLine[index] ?? 0)),
      status: settledStatus({ ...invoice, credited }),
    },
    /** Hours on a line that is now credited in full can be corrected and billed again. */
    releasedEntryIds: invoice.lines.flatMap((line, index) =>
      amounts[index] !== 0 && amounts[index] === left[index] ? line.timeEntryIds : [],
    ),
  };
}
