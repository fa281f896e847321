import { formatPartyDetails, formatPricing, totalRows } from '@domain/rules/invoice-words';
import { formatMoney } from '@domain/rules/money';
import type { PreviewRow } from '@domain/schemas/action';
import type { InvoiceFields } from '@domain/schemas/invoice';

/** A card's rows, by label. One with nothing to say is left out. */
export function factRows(facts: Record<string, string | null | undefined>): PreviewRow[] {
  return Object.entries(facts).flatMap(([label, after]) =>
    after ? [{ label, before: null, after }] : [],
  );
}

export function invoiceRows(invoice: InvoiceFields) {
  const { buyer, lines, currency, note } = invoice;
  return factRows({
    'Bill to': `${buyer.name}\n${formatPartyDetails(buyer)}`.trim(),
    ...Object.fromEntries(
      lines.map((line, index) => [
        `Line ${index + 1}`,
        `${line.description}\n${formatPricing(line, currency)}`,
      ]),
    ),
    ...Object.fromEntries(
      totalRows(invoice, currency).map(({ label, minor }) => [label, formatMoney(minor, currency)]),
    ),
    Note: note,
  });
}
