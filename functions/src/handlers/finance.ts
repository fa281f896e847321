import type { financeCalls } from '@domain/contracts/finance';
import type { Area } from '@server/handlers/area';
import { saveBillingDetails, saveRates } from '@server/services/finance/billing';
import { loadFeeReports, saveFee } from '@server/services/finance/fees';
import { loadKpis } from '@server/services/finance/kpis/load-kpis';
import { markOverdueInvoices } from '@server/services/finance/mark-overdue';
import { downloadInvoicePdf } from '@server/services/finance/pdf/invoice-pdf';

export const financeArea: Area<typeof financeCalls> = {
  calls: {
    kpis: loadKpis,
    feeReports: loadFeeReports,
    saveFee,
    saveRates,
    saveBillingDetails,
    invoicePdf: downloadInvoicePdf,
  },
  daily: [markOverdueInvoices],
};
