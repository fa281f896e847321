import { formatPartyDetails, formatPricing, totalRows } from '@domain/rules/invoice-words';
import { formatMoney } from '@domain/rules/money';
import type { InvoiceFields } from '@domain/schemas/invoice';
import { factRows } from '@server/services/actions/preview';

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
