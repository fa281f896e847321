import type { DayRange } from '@domain/rules/dates';
import { balanceOf, invoiceState } from '@domain/rules/invoice-state';
import { STATE_LABELS } from '@domain/rules/invoice-words';
import { toMajorText } from '@domain/rules/money';
import { writeCsv } from '@server/services/csv/write-csv';
import { datedWithin } from '@server/services/finance/dated-within';
import { listRecords } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { todayOf } from '@server/services/studio/today';

const INVOICE_COLUMNS = [
  'Number',
  'Date',
  'Due',
  'Status',
  'Corrects',
  'Client',
  'Client tax ID',
  'Project',
  'Currency',
  'Tax rate',
  'Net',
  'Tax',
  'Total',
  'Balance',
];
const PAYMENT_COLUMNS = ['Date', 'Invoice', 'Client', 'Currency', 'Amount', 'Reference'];

/** A row for each tax rate of each invoice and credit note issued, so that every column adds up. */
export async function invoicesCsv(context: StudioContext, range: DayRange) {
  const [invoices, projects] = await Promise.all([
    listRecords(context, 'invoices', (query) =>
      datedWithin(query, 'issuedOn', range).orderBy('issuedOn').orderBy('number'),
    ),
    listRecords(context, 'projects'),
  ]);
  const projectNames = new Map(projects.map(({ id, name }) => [id, name]));
  const today = todayOf(context);

  const rows = invoices.flatMap((invoice) => {
    const { number, issuedOn, dueAt, corrects, buyer, projectId, currency } = invoice;
    const state = STATE_LABELS[invoiceState(invoice, today)];
    const about = [number, issuedOn, dueAt, state, corrects?.number, buyer.name, buyer.taxId];

    return invoice.taxes.map(({ taxPct, netMinor, taxMinor }, index) => {
      const amounts = [
        netMinor,
        taxMinor,
        netMinor + taxMinor,
        index === 0 ? balanceOf(invoice) : 0,
      ];
      return [
        ...about,
        projectNames.get(projectId ?? ''),
        currency,
        taxPct,
        ...amounts.map((minor) => toMajorText(minor, currency)),
      ];
    });
  });
  return writeCsv(INVOICE_COLUMNS, rows);
}

export async function paymentsCsv(context: StudioContext, range: DayRange) {
  const payments = await listRecords(context, 'payments', (query) =>
    datedWithin(query, 'paidOn', range),
  );
  const rows = payments.map(({ paidOn, invoiceNumber, buyerName, currency, amount, reference }) => [
    paidOn,
    invoiceNumber,
    buyerName,
    currency,
    toMajorText(amount, currency),
    reference,
  ]);
  return writeCsv(PAYMENT_COLUMNS, rows);
}
