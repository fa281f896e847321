import { warn } from 'firebase-functions/logger';

import { invoiceName } from '@domain/rules/invoice-words';
import { sentenceCase } from '@domain/rules/words';
import type { Invoice } from '@domain/schemas/invoice';
import { loadBilling } from '@server/services/finance/billing';
import { missingGlyph } from '@server/services/finance/pdf/fonts';
import { renderInvoice } from '@server/services/finance/pdf/render-invoice';
import { requirePrintable } from '@server/services/finance/pdf/require-printable';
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

/** Only a reference, and not frozen with the invoice, so a name that cannot be printed is left off. */
async function loadProjectName(context: PdfContext, { projectId }: Invoice) {
  const project = projectId ? await findRecord(context, 'projects', projectId) : null;
  return project && !(await missingGlyph(project.name)) ? project.name : undefined;
}

export function invoicePdfName(invoice: Invoice) {
  return `${sentenceCase(invoiceName(invoice)).replace(/[^\w-]+/g, '-')}.pdf`;
}

/** An invoice or a credit note in the studio's style. A draft says that it is one. */
export async function invoicePdf(context: PdfContext, invoice: Invoice) {
  const [seller, projectName, logo] = await Promise.all([
    invoice.seller ?? loadBilling(context).then((billing) => billing.seller),
    loadProjectName(context, invoice),
    loadLogo(context),
  ]);
  await requirePrintable(invoice, seller);

  const style = context.studio.styleProfile;
  const bytes = await renderInvoice({ invoice, seller, style, projectName, logo });
  return { name: invoicePdfName(invoice), mime: 'application/pdf', bytes };
}
