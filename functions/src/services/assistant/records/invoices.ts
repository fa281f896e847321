import { z } from 'zod';

import { BOOKS_FIRST_YEAR, BOOKS_LAST_YEAR } from '@domain/limits/finance';
import { overdueInvoices, unpaidInvoices } from '@domain/queries/invoices';
import { UNPAID_STATUSES } from '@domain/rules/invoice-state';
import { idOf } from '@server/services/assistant/records/look-up';
import { periodInput } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import { datedWithin } from '@server/services/finance/dated-within';
import { listRecords } from '@server/services/store/records';

export const LATEST_INVOICES_MAX = 100;
export const INVOICE_STATES = ['unpaid', 'overdue', 'paid', 'draft', 'any'] as const;
type InvoiceState = (typeof INVOICE_STATES)[number];

export const invoiceFilter = z.object({
  project: z.string().optional(),
  client: z.string().optional(),
  number: z.string().optional(),
});

export const invoicePeriod = z.object({
  ...periodInput,
  of: z.enum(['issuedOn', 'dueAt']).optional(),
});
type InvoicePeriod = z.infer<typeof invoicePeriod>;

/** People say "invoice 24" for INV-0024. */
const sequenceOf = (number: string | null) => Number(/\d+$/.exec(number ?? '')?.[0]);

async function readInvoices(
  turn: Turn,
  state: InvoiceState,
  projectId: string | undefined,
  { from, to, of = 'issuedOn' }: InvoicePeriod,
) {
  const range = { from: from ?? `${BOOKS_FIRST_YEAR}-01-01`, to: to ?? `${BOOKS_LAST_YEAR}-12-31` };

  if (state === 'unpaid' || state === 'overdue') {
    const all = await listRecords(turn, 'invoices', (query) =>
      query.where('status', 'in', UNPAID_STATUSES),
    );
    const open = all.filter(({ [of]: day }) => day && day >= range.from && day <= range.to);
    return state === 'unpaid' ? unpaidInvoices(open) : overdueInvoices(open, turn.today);
  }

  if (from || to) {
    return listRecords(turn, 'invoices', (query) =>
      datedWithin(query, of, range).orderBy(of, 'desc').limit(LATEST_INVOICES_MAX),
    );
  }

  return listRecords(turn, 'invoices', (query) =>
    (projectId ? query.where('projectId', '==', projectId) : query)
      .orderBy('createdAt', 'desc')
      .limit(LATEST_INVOICES_MAX),
  );
}

/** Every invoice that is owed on, or else the latest ones. `isPartial` where there may be older ones. */
export async function selectInvoices(
  turn: Turn,
  state: InvoiceState,
  { project, client, number, ...period }: z.infer<typeof invoiceFilter> & InvoicePeriod,
) {
  const projectId = await idOf(turn, 'projects', project);
  const clientId = await idOf(turn, 'contacts', client);
  const projects = clientId ? await turn.records.of('projects') : [];
  const read = await readInvoices(turn, state, projectId, period);
  const isStored = state === 'paid' || state === 'draft';

  const invoices = read.filter(
    (invoice) =>
      !invoice.corrects &&
      (!isStored || invoice.status === state) &&
      (!projectId || invoice.projectId === projectId) &&
      (!clientId ||
        projects.some((one) => one.id === invoice.projectId && one.clientId === clientId)) &&
      (!number || sequenceOf(invoice.number) === sequenceOf(number)),
  );
  return {
    invoices,
    isPartial: (isStored || state === 'any') && read.length === LATEST_INVOICES_MAX,
  };
}
