import { warn } from 'firebase-functions/logger';

import { invoiceName } from '@domain/rules/invoice-words';
import { sentenceCase } from '@domain/rules/words';
import type { Invoice } from '@domain/schemas/invoice';
import { loadBilling } from '@server/services/finance/billing';
import { renderInvoice } from '@server/services/finance/pdf/render-invoice';
import { findRecord } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

type PdfContext = Pick<StudioContext, 'studio' | 'ports'>;

/** An invoice must still go out when its logo cannot be read. */
function loadLogo({ studio, ports }: PdfContext) {
  const { logoPath } = studio.styleProfile;
  if (!logoPath || !ports.media) return undefined;
  return ports.media
    .read(logoPath)
    .catch((error: unknown) => void warn('An invoice was drawn without its logo', error));
}

export function invoicePdfName(invoice: Invoice) {
  return `${sentenceCase(invoiceName(invoice)).replace(/[^\w-]+/g, '-')}.pdf`;
}

/** An invoice or a credit note in the studio's style. A draft says that it is one. */
export async function invoicePdf(context: PdfContext, invoice: Invoice) {
  const [seller, project, logo] = await Promise.all([
    invoice.seller ?? loadBilling(context).then((billing) => billing.seller),
    invoice.projectId ? findRecord(context, 'projects', invoice.projectId) : null,
    loadLogo(context),
  ]);
  const style = context.studio.styleProfile;
  const bytes = await renderInvoice({ invoice, seller, style, projectName: project?.name, logo });
  return { name: invoicePdfName(invoice), mime: 'application/pdf', bytes };
}
