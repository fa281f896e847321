import { type Day, type DayRange, weekOf } from '@domain/rules/dates';
import { PERIOD_UNITS, periodOf } from '@domain/rules/periods';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { type Pattern, query } from '@server/services/assistant/interpreter/meaning';
import { says } from '@server/services/assistant/interpreter/reading/term';
import {
  sideOfDue,
  takeId,
  takeLimits,
  takeNegated,
  takePeriod,
} from '@server/services/assistant/interpreter/slots/filters';
import { takeInvoiceFilter } from '@server/services/assistant/interpreter/slots/invoice-filter';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';
import { RECORD_TYPES } from '@server/services/assistant/memory';

/** The shortest of month, quarter and year that holds the period. */
export function kpiPeriod({ from, to }: DayRange) {
  return { unit: PERIOD_UNITS.find((unit) => periodOf(unit, to).from <= from) ?? 'year', day: to };
}

/** A period that is no whole month, quarter or year stays unread, so that the answer says so. */
function takeKpiRange(clause: Clause, today: Day) {
  const term = clause.find('when');
  if (!term?.when) return undefined;

  const { behind } = term.when;
  const range = says(clause.before(term), 'since') ? { ...behind, to: today } : behind;
  const { unit, day } = kpiPeriod(range);
  if (periodOf(unit, day).from === range.from) clause.use(term);
  return range;
}

const isOfSales = (clause: Clause) =>
  clause.has('won') ||
  clause.all('deals').some((term) => !says(term, 'job', 'jobs')) ||
  (namesOf(clause, 'deals').length > 0 &&
    namesOf(clause, 'projects').length + namesOf(clause, 'contacts').length === 0);

/** "Paid in May" dates a payment, and "owed today" no invoice at all, so those are left unread. */
function takeInvoicePeriod(clause: Clause) {
  if (!clause.has('when')) return {};
  if (clause.has('due')) return { ...takePeriod(clause, sideOfDue(clause)), of: 'dueAt' as const };
  const issuing = clause.terms.filter((term) =>
    says(term, 'issued', 'issue', 'sent', 'send', 'raised', 'raise', 'dated', 'went', 'from'),
  );
  clause.use(...issuing);
  const isOfState = clause.has('paid', 'owed', 'overdue', 'open') && issuing.length === 0;
  return isOfState || clause.has('draft') ? {} : takePeriod(clause, 'behind');
}

export const invoices: Pattern = (clause) => {
  const asksSum =
    clause.has('total') && clause.has('overdue', 'open') && !clause.has('deadlines', 'leads');
  const isOfSomeone = clause.has('revenue') && clause.has('name');
  const isCollected = clause.has('paid') && clause.has('when') && !clause.has('invoices');
  if (!(clause.has('invoices', 'owed', 'paid') || asksSum || isOfSomeone) || isCollected)
    return undefined;
  if (isOfSales(clause) && !clause.has('invoices')) return undefined;

  const filter = takeInvoiceFilter(clause);
  const isOfOne = Object.values(filter).some(Boolean);
  // Each line says whether its invoice is late.
  const isUnpaid =
    takeNegated(clause, 'overdue') ||
    clause.has('owed', 'open', 'due') ||
    (clause.has('paid') && clause.has('not', 'hedge'));
  const stored = clause.has('draft') ? 'draft' : clause.has('paid') && !isOfOne ? 'paid' : 'any';
  const state = clause.has('overdue') ? 'overdue' : isUnpaid ? 'unpaid' : stored;
  const period = takeInvoicePeriod(clause);
  clause.takeAll(
    'overdue',
    'owed',
    'open',
    'due',
    'paid',
    'not',
    'draft',
    'total',
    'count',
    'value',
    'revenue',
  );
  return query({
    tool: 'findInvoices',
    input: { ...filter, ...period, ...takeLimits(clause, 'number'), state },
  });
};

export const kpis: Pattern = (clause, { today }) => {
  const asksTakings =
    clause.has('total', 'wh') &&
    clause.has('when') &&
    (clause.has('paid') ||
      (clause.has('arrived') && says(clause.find('total'), 'how much')) ||
      clause.all('bill').some((term) => says(clause.before(term), 'we', 'i')));
  if (
    !(clause.has('revenue', 'kpis', 'billable') || asksTakings) ||
    clause.has('name', 'deadlines') ||
    isOfSales(clause)
  )
    return undefined;
  if (
    clause.has('plural') &&
    !clause.has('revenue') &&
    !clause.terms.some((term) => term.words.startsWith('conversion'))
  )
    return undefined;

  const range = takeKpiRange(clause, today);
  const compare = clause.terms.some((term) => /^(compar|versus|vs)/.test(term.words));
  if (compare) clause.use(clause.all('when').find(({ words }) => words.startsWith('last')));
  clause.takeAll(
    'revenue',
    'kpis',
    'billable',
    'hours',
    'paid',
    'bill',
    'total',
    'leads',
    'owed',
    'report',
  );
  const periods = range
    ? [kpiPeriod(range)]
    : (['month', 'year'] as const).map((unit) => ({ unit, day: today }));
  return query(
    ...periods.map((period) => ({ tool: 'showKpis' as const, input: { ...period, compare } })),
  );
};

export const fees: Pattern = (clause) => {
  if (!clause.has('fees') || isOfSales(clause)) return undefined;
  const onlyOver =
    clause.takeAll('above', 'overdue') ||
    clause.terms.some((term) => /^(unprofit|losing|exceed|outr)/.test(term.words));
  clause.takeAll('fees', 'it', 'them', 'total', 'open');
  return query({
    tool: 'showFees',
    input: { project: takeInvoiceFilter(clause).project, onlyOver },
  });
};

export const hours: Pattern = (clause, { me, today }) => {
  const isOfTime =
    clause.has('worked', 'report', 'moved') || !clause.terms.some((term) => says(term, 'time'));
  // "What did I log yesterday?"
  const logging = clause.terms.find((term) => says(term, 'log', 'logged'));
  const isOfLog =
    logging && clause.has('wh') && clause.has('when') && !clause.has(...RECORD_TYPES, 'notes');
  if (!isOfTime || !(clause.takeAll('hours') || isOfLog)) return undefined;
  clause.use(logging);
  clause.takeAll('worked', 'report', 'total', 'projects');

  const isOwn =
    clause.has('my') || clause.terms.some((term) => says(term, 'i')) || me.role !== 'owner';
  const { project } = takeInvoiceFilter(clause);
  const period = clause.has('when') ? takePeriod(clause, 'behind') : project ? {} : weekOf(today);
  const owner = takeId(clause, 'members') ?? (isOwn ? me.id : undefined);
  return query({ tool: 'findHours', input: { ...period, project, owner } });
};
