import { formatDuration } from '@domain/rules/duration';
import { balanceOf, type InvoiceState } from '@domain/rules/invoice-state';
import { formatMoney } from '@domain/rules/money';
import type { Party } from '@domain/schemas/finance-fields';
import { type InvoiceFields, type InvoiceLine, PER_HOUR } from '@domain/schemas/invoice';

export type TotalRow = { label: string; minor: number; isStrong?: boolean };

export const STATE_LABELS: Record<InvoiceState, string> = {
  draft: 'Draft',
  sent: 'Issued',
  overdue: 'Overdue',
  paid: 'Paid',
  credited: 'Credited',
  refund_due: 'Refund due',
  credit_note: 'Credit note',
};

/** "invoice INV-0024", "credit note CN-0001" or "draft invoice". */
export function invoiceName({ number, corrects }: InvoiceFields) {
  if (!number) return 'draft invoice';
  return `${corrects ? 'credit note' : 'invoice'} ${number}`;
}

/** "payment of £500.00" or "refund of £20.00". */
export function paymentName({ amount, currency }: { amount: number; currency: string }) {
  return `${amount < 0 ? 'refund' : 'payment'} of ${formatMoney(Math.abs(amount), currency)}`;
}

/** "2.5", or "0:50" for time. */
export function formatQuantity({ quantity, baseQuantity }: InvoiceLine) {
  return baseQuantity === PER_HOUR ? formatDuration(quantity) : String(quantity);
}

/** "0:50 × £100.00 · 20% tax". */
export function formatPricing(line: InvoiceLine, currency: string) {
  return `${formatQuantity(line)} × ${formatMoney(line.unitPriceMinor, currency)} · ${line.taxPct}% tax`;
}

/** What stands under a party's name, a fact a line. */
export function formatPartyDetails({ address, email, taxId }: Party) {
  return [address, email, taxId && `Tax ID ${taxId}`].filter(Boolean).join('\n');
}

/** The sums under the lines, the same on screen, on a card and in the PDF. */
export function totalRows(
  { net, taxes, amount }: Pick<InvoiceFields, 'net' | 'taxes' | 'amount'>,
  currency: string,
): TotalRow[] {
  return [
    { label: 'Subtotal', minor: net },
    ...taxes.map(({ taxPct, netMinor, taxMinor }) => ({
      label: `Tax at ${taxPct}%${taxes.length > 1 ? ` on ${formatMoney(netMinor, currency)}` : ''}`,
      minor: taxMinor,
    })),
    { label: 'Total', minor: amount, isStrong: true },
  ];
}

/** From the total to the balance. Empty until something is paid or credited. */
export function settlementRows(invoice: InvoiceFields): TotalRow[] {
  const rows = [
    { label: 'Credited', minor: -invoice.credited },
    { label: 'Paid', minor: -invoice.paid },
  ].filter(({ minor }) => minor !== 0);
  if (rows.length === 0) return [];

  const balance = balanceOf(invoice);
  const label = balance < 0 ? 'Refund due' : 'Balance due';
  return [...rows, { label, minor: Math.abs(balance), isStrong: true }];
}
