import { type Clause } from '@server/services/assistant/interpreter/clause';
import { askForMore, isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { type Scene } from '@server/services/assistant/interpreter/scene';
import { takeAmount } from '@server/services/assistant/interpreter/slots/amount';
import { takeInvoiceFilter } from '@server/services/assistant/interpreter/slots/invoice-filter';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';
import { changeOf, missingSubject } from '@server/services/assistant/interpreter/slots/subject';
import { takeWork } from '@server/services/assistant/interpreter/slots/work';

const ARRIVALS = [
  'arrived',
  'landed',
  'cleared',
  'came in',
  'come in',
  'came through',
  'come through',
];

export const chaseInvoices: Pattern = (clause) => {
  const sendsReminder =
    is(clause.verb, 'send', 'mail') &&
    clause.terms.some((term) => /^(reminder|chaser)/.test(term.words));
  if (!(is(clause.verb, 'chase') || sendsReminder) || !clause.has('invoices', 'owed', 'paid'))
    return undefined;

  const input = takeInvoiceFilter(clause);
  clause.use(clause.verb);
  clause.takeAll(
    'overdue',
    'owed',
    'paid',
    'open',
    'all',
    'deadlines',
    'letter',
    'wh',
    'it',
    'them',
    'about',
  );
  const calls = [{ tool: 'chaseInvoices' as const, input }];
  return {
    kind: 'change',
    calls,
    summary: 'draft reminders for the overdue invoices',
    targets: [],
    care: 'implied',
  };
};

/** "We paid Ann", "paid Ann", "Ann was paid" and "Ann received it", as against "we were paid". */
function isOutgoing(clause: Clause, verb: Term) {
  if (!is(verb, 'paid') && !says(verb, 'received')) return false;
  const isClient = (term?: Term) =>
    term !== undefined &&
    (says(term, 'he', 'she') || namesOf(clause, 'contacts').includes(term)) &&
    !is(clause.after(term, 'possessive'), 'invoices');
  const subject = clause.before(verb, 'have', 'be', 'was', 'filler');
  const isPassive = says(clause.before(verb, 'filler'), 'got', 'been', 'was', 'were');

  if (isPassive || says(verb, 'received')) return isClient(subject);
  return is(subject, 'we') || (!subject && says(verb, 'paid') && isClient(clause.after(verb)));
}

/** "His invoice" is that of the contact who was last spoken of. */
function takePayer(clause: Clause, { memory }: Scene) {
  const filter = takeInvoiceFilter(clause);
  const [focus, ...others] = memory.focus;
  const isPointedAt =
    clause.terms.some((term) => says(term, 'his', 'her', 'their')) &&
    !Object.values(filter).some(Boolean) &&
    focus?.type === 'contacts' &&
    others.length === 0;
  return isPointedAt ? { ...filter, client: focus.id } : filter;
}

export const recordPayment: Pattern = (clause, scene) => {
  const { studio, today } = scene;
  const arrival = clause.terms.find(
    (term) => says(term, ...ARRIVALS) && says(clause.before(term, 'have', 'filler'), 'payment'),
  );
  clause.use(arrival);
  const isTold = arrival || clause.terms.some((term) => says(term, 'paid', 'settled', 'received'));
  const isOfMoney = clause.has('paid') || (isTold && clause.has('money'));
  if (!isOfMoney || !(clause.verb ? clause.orders('set', 'create') : isTold)) return undefined;
  if (clause.has('deadlines', 'all') || clause.terms.some((term) => says(term, 'invoices')))
    return undefined;
  if (clause.terms.some((term) => isOutgoing(clause, term))) return undefined;

  // "Ann has settled in" is no payment.
  if (
    clause.terms.some((term) => says(term, 'settled')) &&
    !clause.has('invoices', 'number', 'owed') &&
    !clause.terms.some((term) => says(term, 'up', 'full'))
  )
    return undefined;

  const filter = takePayer(clause, scene);
  const amount = takeAmount(clause, studio.currency, clause.find('number'));
  const dated = clause.all('when').find(({ when }) => when?.isDay && when.behind.to <= today);
  clause.use(
    dated,
    ...clause.terms.filter((term) =>
      says(
        term,
        'received',
        'full',
        'us',
        'came',
        'his',
        'her',
        'their',
        'towards',
        ...(amount ? ['part', 'partial'] : []),
      ),
    ),
  );
  clause.takeAll('paid', 'was');
  // "Ann paid late" may be about any invoice.
  clause.use(clause.all('overdue').find((term) => !is(clause.before(term), 'paid')));

  const isDefinite = Object.values(filter).some(Boolean);
  return {
    kind: 'change',
    calls: [
      { tool: 'recordPayment', input: { ...filter, amount, paidOn: dated?.when?.behind.to } },
    ],
    summary: `record ${amount ? `a payment of ${amount.toLocaleString('en')}` : 'that invoice as paid in full'}`,
    targets: [],
    care: isDefinite ? 'implied' : 'confirm',
  };
};

export const draftInvoice: Pattern = (clause, scene) => {
  const noun = clause.all('invoices').find((term) => term !== clause.verb && is(term, 'bill'));
  const isOwnNoun =
    noun &&
    clause.terms.every(
      (term) => term.start > noun.start || !is(term, 'deadlines', 'paid', 'notes'),
    );
  const isDrafting =
    isOwnNoun && !says(clause.verb, 'set', 'open', 'put') && clause.orders('create');
  if (!isDrafting && !(clause.orders('bill') && clause.has('number', 'phases', 'hours')))
    return undefined;

  clause.takeAll('invoices', 'draft', 'new', 'fees');
  const fromHours = clause.takeAll('hours');
  const amount = takeAmount(clause, scene.studio.currency, clause.find('number'));
  const work =
    takeWork(clause, scene) ??
    (clause.has('unknown') ? missingSubject(clause) : askForMore('For which project?'));
  if (isSaying(work)) return work;

  const { subject, ...place } = work;
  return changeOf(subject, `draft an invoice for ${subject.label}`, {
    tool: 'draftInvoice',
    input: { ...place, fromHours, amount },
  });
};
