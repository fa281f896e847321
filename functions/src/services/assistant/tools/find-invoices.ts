import { z } from 'zod';

import { whoOwesWhat } from '@domain/queries/invoices';
import { balanceOf, daysLate, invoiceState } from '@domain/rules/invoice-state';
import { totalRows } from '@domain/rules/invoice-words';
import { formatMoney, formatTotals, toMajorText, totalByCurrency } from '@domain/rules/money';
import { countOf, joinFacts } from '@domain/rules/words';
import type { Invoice } from '@domain/schemas/invoice';
import type { Project } from '@domain/schemas/projects';
import {
  INVOICE_STATES,
  invoiceFilter,
  invoicePeriod,
  LATEST_INVOICES_MAX,
  selectInvoices,
} from '@server/services/assistant/records/invoices';
import { defineTool } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import {
  allOf,
  bullets,
  escapeMarkdown,
  linkTo,
  paragraphs,
} from '@server/services/assistant/wording/markdown';
import {
  sayDay,
  sayLimits,
  sayPeriod,
  sayStatus,
} from '@server/services/assistant/wording/record-lines';

function invoiceLine(turn: Turn, invoice: Invoice, projects: readonly Project[]) {
  const { amount, currency, dueAt, buyer } = invoice;
  const project = projects.find(({ id }) => id === invoice.projectId);
  const state = invoiceState(invoice, turn.today);
  const balance = balanceOf(invoice);

  return joinFacts(
    linkTo(turn, 'invoices', invoice),
    escapeMarkdown(buyer.name),
    project && linkTo(turn, 'projects', project),
    formatMoney(amount, currency),
    balance > 0 && (balance < amount ? `${formatMoney(balance, currency)} unpaid` : 'unpaid'),
    state === 'overdue'
      ? `${countOf(daysLate(invoice, turn.today), 'day')} overdue`
      : sayStatus(state),
    balance > 0 && dueAt && `due ${sayDay(dueAt, turn.today)}`,
  );
}

/** The tax on a lone invoice, or the sums of clients who owe on several. */
function sayDetail({ today }: Turn, invoices: Invoice[]) {
  const [only] = invoices;
  if (only && invoices.length === 1 && only.net !== only.amount) {
    const rows = totalRows(only, only.currency);
    return joinFacts(
      ...rows.map(({ label, minor }) => `${label} ${formatMoney(minor, only.currency)}`),
    );
  }

  const debts = whoOwesWhat(invoices, today)
    .filter((debtor) => debtor.invoices.length > 1)
    .map(
      ({ name, owed, currency }) => `${escapeMarkdown(name)} owes ${formatMoney(owed, currency)}`,
    );
  return debts.length > 0 && `In all, ${allOf(debts)}.`;
}

export const findInvoices = defineTool({
  description: 'List invoices, and say who owes what.',
  access: 'finance',
  effect: 'reads',
  input: invoiceFilter.extend({
    state: z.enum(INVOICE_STATES).optional(),
    above: z.number().optional(),
    below: z.number().optional(),
    ...invoicePeriod.shape,
  }),
  async run(turn, { state = 'any', above, below, ...filter }) {
    const { invoices: selected, isPartial } = await selectInvoices(turn, state, filter);
    const invoices = selected.filter(({ amount, currency }) => {
      const whole = Number(toMajorText(amount, currency));
      return whole > (above ?? -Infinity) && whole < (below ?? Infinity);
    });
    const limits = sayLimits({ above, below }, turn.studio.currency);
    const noun = state === 'any' ? 'invoice' : `${state} invoice`;
    const opening = isPartial ? `Among the latest ${LATEST_INVOICES_MAX}, you have` : 'You have';
    const period = sayPeriod(filter, turn.today);
    const scope =
      (filter.project || filter.client || filter.number ? ' like that' : '') +
      (limits && ` ${limits}`) +
      (period && ` ${filter.of === 'dueAt' ? 'due' : 'issued'} ${period}`);
    if (invoices.length === 0) return { text: `${opening} no ${noun}s${scope}.`, focus: [] };

    const isOwed = state === 'unpaid' || state === 'overdue';
    const counted = invoices.filter(({ status }) => state === 'draft' || status !== 'draft');
    const totals = totalByCurrency(
      counted,
      isOwed ? balanceOf : ({ amount, credited }) => amount - credited,
    );
    const total = formatTotals(totals, turn.studio.currency);
    const isNet = counted.length < invoices.length || counted.some(({ credited }) => credited > 0);
    const sum = isOwed
      ? `with ${total} owed`
      : `for ${total} in total${isNet ? ', not counting drafts or what was credited' : ''}`;
    const projects = await turn.records.of('projects');

    return {
      text: paragraphs(
        `${opening} ${countOf(invoices.length, noun)}${scope}, ${sum}.`,
        bullets(invoices, (invoice) => invoiceLine(turn, invoice, projects)),
        sayDetail(turn, invoices),
      ),
      focus: [],
      choices: state === 'overdue' ? ['Chase late invoices'] : undefined,
    };
  },
});
