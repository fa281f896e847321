import type { Bill } from '@dev/seed/finance/books';
import type { Stage } from '@dev/seed/finance/stages';
import { phaseLine } from '@domain/rules/invoice-lines';
import { percentOf } from '@domain/rules/invoice-totals';
import type { Billing } from '@domain/schemas/billing';
import { type InvoiceLine, invoiceLineSchema } from '@domain/schemas/invoice';

const INSTALMENT_MINOR = 6000_00;
const PAID_AFTER_DAYS = 28;

export type BillSketch = Omit<Bill, 'draft'> & { projectId: string; lines: InvoiceLine[] };

/** A stage is billed in instalments. One that ends today is left for the owner to bill. */
export function stageBills(
  { project, fee, phase, from, to }: Stage,
  billing: Billing,
): BillSketch[] {
  const count = Math.ceil(phase.earned / INSTALMENT_MINOR);
  const percentAfter = (instalments: number) => Math.round((phase.percent * instalments) / count);

  return Array.from({ length: count }, (_, index): BillSketch => {
    const percent = percentAfter(index + 1);
    const earned = percentOf(phase.fee, percent);
    const toBill = earned - percentOf(phase.fee, percentAfter(index));
    const daysAgo = -Math.round(from + ((to - from) * (index + 1)) / count);
    return {
      id: `${project.id}-${phase.id}-${index}`,
      projectId: project.id,
      lines: [phaseLine({ ...phase, percent, earned, toBill }, { project, fee, billing })],
      daysAgo,
      fate: daysAgo > PAID_AFTER_DAYS ? 'paid' : 'unpaid',
    };
  }).filter(({ daysAgo }) => daysAgo > 0);
}

const EXTRAS = [
  ['kiln-yard', 'Exhibition lighting study', 1, 2400, 104, 'unpaid'],
  ['saltmarsh', 'Sample room mock-up: design and supervision', 1, 5200, 42, 'part-paid'],
  ['mill-lane', 'Large-format prints', 24, 11.5, 55, 'credited'],
  ['mill-lane', 'Heritage statement', 1, 1850, 4, 'paid'],
  ['saltmarsh', 'Visualisations for the brochure', 6, 640, 2, 'unpaid'],
  ['moreau-bakery', 'Shopfront signage design', 1, 950, 1, 'draft'],
] as const;

/** Services beside the stages, which between them leave an invoice in every state. */
export function extraBills({ taxPct }: Billing): BillSketch[] {
  return EXTRAS.map(([projectId, description, quantity, pounds, daysAgo, fate], index) => ({
    id: `extra-${index}`,
    projectId,
    lines: [
      invoiceLineSchema.parse({ description, quantity, unitPriceMinor: pounds * 100, taxPct }),
    ],
    daysAgo,
    fate,
  }));
}
