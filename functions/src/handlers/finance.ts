import type { financeCalls } from '@domain/contracts/finance';
import type { Area } from '@server/handlers/area';
import { requireMailer } from '@server/services/actions/send-mail';
import { saveBillingDetails, saveRates } from '@server/services/finance/billing';
import {
  downloadInvoicePdf,
  downloadInvoicesCsv,
  downloadPaymentsCsv,
} from '@server/services/finance/downloads';
import { loadFeeReports, saveFee } from '@server/services/finance/fees';
import { loadKpis } from '@server/services/finance/kpis/load-kpis';
import { markOverdueInvoices } from '@server/services/finance/mark-overdue';

export const financeArea: Area<typeof financeCalls> = {
  calls: {
    kpis: loadKpis,
    feeReports: loadFeeReports,
    saveFee,
    saveRates,
    saveBillingDetails,
    invoicePdf: downloadInvoicePdf,
    invoicesCsv: downloadInvoicesCsv,
    paymentsCsv: downloadPaymentsCsv,
    checkInvoiceMail: async (context) => void requireMailer(context),
  },
  daily: [markOverdueInvoices],
};
