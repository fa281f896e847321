import { buyerFrom, defaultBilling } from '@domain/rules/billing';
import type { Day } from '@domain/rules/dates';
import { issuedFields, newDraft } from '@domain/rules/invoice-drafts';
import type { Party } from '@domain/schemas/finance-fields';
import { type InvoiceFields, invoiceLineSchema } from '@domain/schemas/invoice';

type InvoiceSketch = {
  project: { id: string; name: string };
  /** Before tax, in minor units. */
  amount: number;
  status: InvoiceFields['status'];
  issued: Day;
  dueAt: Day;
  /** 24 gives the number INV-0024. */
  sequence?: number;
  buyer?: Partial<Party>;
  currency?: string;
  taxPct?: number;
};

/** The fields of a one-line invoice. A paid one needs a payment beside it to count as collected. */
export function buildInvoice({
  project,
  amount,
  status,
  issued,
  dueAt,
  sequence = 1,
  buyer,
  currency = 'GBP',
  taxPct = 0,
}: InvoiceSketch): InvoiceFields & { createdAt: number } {
  const line = {
    description: `Design services, ${project.name}`,
    quantity: 1,
    unitPriceMinor: amount,
    taxPct,
  };
  const draft = {
    ...newDraft({
      projectId: project.id,
      currency,
      buyer: { ...buyerFrom(null), name: project.name, ...buyer },
      lines: [invoiceLineSchema.parse(line)],
    }),
    createdAt: Date.parse(issued),
  };
  if (status === 'draft') return { ...draft, dueAt };

  const billing = { ...defaultBilling({ name: 'The studio', currency }), firstNumber: sequence };
  return {
    ...draft,
    ...issuedFields(draft, billing, issued),
    dueAt,
    status,
    paid: status === 'paid' ? draft.amount : 0,
  };
}
