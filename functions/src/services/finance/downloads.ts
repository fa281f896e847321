import type { PeriodChoice } from '@domain/contracts/finance';
import { formatPeriod, periodOf } from '@domain/rules/periods';
import { invoicesCsv, paymentsCsv } from '@server/services/finance/accounts-csv';
import { invoicePdf } from '@server/services/finance/pdf/invoice-pdf';
import { requireRecord } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

export async function downloadInvoicePdf(
  context: StudioContext,
  { invoiceId }: { invoiceId: string },
) {
  const invoice = await requireRecord(context, 'invoices', invoiceId);
  const { bytes, ...file } = await invoicePdf(context, invoice);
  return { ...file, base64: bytes.toString('base64') };
}

function csvDownload(title: string, write: typeof invoicesCsv) {
  return async (context: StudioContext, { unit, day }: PeriodChoice) => ({
    name: `${title}-${formatPeriod(unit, day).replace(' ', '-')}.csv`,
    mime: 'text/csv',
    base64: (await write(context, periodOf(unit, day))).toString('base64'),
  });
}

export const downloadInvoicesCsv = csvDownload('Invoices', invoicesCsv);
export const downloadPaymentsCsv = csvDownload('Payments', paymentsCsv);
