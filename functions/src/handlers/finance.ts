import type { financeCalls } from '@domain/contracts/finance';
import type { Area } from '@server/handlers/area';
import { saveBillingDetails, saveRates } from '@server/services/finance/billing';
import { loadFeeReports, saveFee } from '@server/services/finance/fees';
import { loadKpis } from '@server/services/finance/kpis/load-kpis';
import { markOverdueInvoices } from '@server/services/finance/mark-overdue';
import { downloadInvoicePdf, downloadInvoicesCsv, downloadPaymentsCsv } from '@server/services/finance/downloads';
import { requireMailer } from '@server/services/actions/send-mail';

export const financeArea: Area<typeof financeCalls> = {
  calls: {
    kpis: loadKpis,
    feeReports: loadFeeReports,
    saveFee,
    saveRates,
    saveBillingDetails,
    invoicePdf: downloadInvoicePdf,
 invoicesCsv: downloadInvoicesCsv, paymentsCsv: downloadPaymentsCsv, checkInvoiceMail: async (context) => void requireMailer(context),
  },
  daily: [markOverdueInvoices],
};
