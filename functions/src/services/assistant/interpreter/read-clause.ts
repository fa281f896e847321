import { assign } from '@server/services/assistant/interpreter/changes/assign';
import { convert } from '@server/services/assistant/interpreter/changes/convert';
import { create } from '@server/services/assistant/interpreter/changes/create';
import { file } from '@server/services/assistant/interpreter/changes/file';
import { generate } from '@server/services/assistant/interpreter/changes/generate';
import {
  chaseInvoices,
  draftInvoice,
  recordPayment,
} from '@server/services/assistant/interpreter/changes/invoices';
import { mail } from '@server/services/assistant/interpreter/changes/mail';
import { note } from '@server/services/assistant/interpreter/changes/note';
import { setPhase } from '@server/services/assistant/interpreter/changes/phase';
import { remove } from '@server/services/assistant/interpreter/changes/remove';
import { amend, amendTime, repeat } from '@server/services/assistant/interpreter/changes/sequel';
import { logTime } from '@server/services/assistant/interpreter/changes/time';
import { undo } from '@server/services/assistant/interpreter/changes/undo';
import { update } from '@server/services/assistant/interpreter/changes/update';
import { Clause } from '@server/services/assistant/interpreter/clause';
import {
  type Meaning,
  type Pattern,
  query,
  say,
} from '@server/services/assistant/interpreter/meaning';
import { splitAlternatives } from '@server/services/assistant/interpreter/queries/alternatives';
import {
  fees,
  hours,
  invoices,
  kpis,
} from '@server/services/assistant/interpreter/queries/finance';
import { followUp } from '@server/services/assistant/interpreter/queries/follow-up';
import { lists } from '@server/services/assistant/interpreter/queries/lists';
import { others } from '@server/services/assistant/interpreter/queries/others';
import { colleague, record } from '@server/services/assistant/interpreter/queries/record';
import { brief, smallTalk, studio } from '@server/services/assistant/interpreter/queries/studio';
import { is, type Term } from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { notFound } from '@server/services/assistant/interpreter/slots/questions';
import type { Cue } from '@server/services/assistant/interpreter/vocabulary/cues';

// Those that take free text come first, so that nothing in a mail or a note is read as a request.
const CHANGES = [
  undo,
  repeat,
  amend,
  amendTime,
  chaseInvoices,
  mail,
  note,
  generate,
  file,
  logTime,
  recordPayment,
  draftInvoice,
  create,
  assign,
  convert,
  setPhase,
  update,
  remove,
];
const FINANCE_CHANGES = [chaseInvoices, recordPayment, draftInvoice];
const QUERIES = [
  smallTalk,
  others,
  followUp,
  studio,
  fees,
  kpis,
  invoices,
  hours,
  brief,
  lists,
  record,
  colleague,
];

/** What any question is made of. */
const ASKING: Cue[] = ['wh', 'show', 'auxiliary', 'about', 'all', 'me', 'it', 'agenda', 'brief'];

/** `unread` is what the pattern could make nothing of. */
export type Reading = { clause: Clause; meaning?: Meaning; unread: Term[] };

function tryEach(patterns: Pattern[], open: () => Clause, scene: Scene): Reading[] {
  return patterns.flatMap((pattern) => {
    const clause = open();
    const meaning = pattern(clause, scene);
    return meaning ? [{ clause, meaning, unread: clause.leftovers() }] : [];
  });
}

function readQuery(open: () => Clause, scene: Scene): Reading {
  const [found] = tryEach(QUERIES, open, scene);
  const clause = found?.clause ?? open();
  const unread = clause
    .leftovers()
    .filter(
      (term) =>
        !(found && clause.mood !== 'order' && is(term, ...ASKING)) ||
        (clause.mood !== 'question' && is(term, 'hedge')),
    );

  // An answer that ignored an unknown name would pass for an answer about it.
  const stranger = unread.find(
    (term) =>
      is(term, 'unknown') &&
      (term.isProper || is(clause.after(term), 'possessive') || is(clause.before(term), 'called')),
  );
  const isAboutRecords =
    found || clause.has('phone', 'email', 'status', 'about', 'show', 'won', 'lost');
  return {
    clause,
    unread,
    meaning: stranger && isAboutRecords ? notFound(clause, stranger) : found?.meaning,
  };
}

function readQuestion(terms: Term[], text: string, scene: Scene): Reading {
  const read = (own: Term[]) => readQuery(() => new Clause(own, text), scene);
  const whole = read(terms);
  const parts = splitAlternatives(terms, whole.unread).map(read);
  const calls = parts.flatMap(({ meaning }) => (meaning?.kind === 'query' ? meaning.calls : []));
  if (parts.length === 0 || calls.length < parts.length) return whole;

  const unread = new Set(parts.flatMap((part) => part.unread));
  return { ...whole, meaning: query(...calls), unread: [...unread] };
}

/** A question is only ever tried as a query. Of the changes that fit, the one that reads most wins. */
export function readClause(terms: Term[], text: string, scene: Scene): Reading {
  const open = () => new Clause(terms, text);
  const clause = open();
  if (clause.mood === 'question' || clause.mood === 'wish') return readQuestion(terms, text, scene);

  const [change] = tryEach(CHANGES, open, scene).sort((a, b) => a.unread.length - b.unread.length);
  // Nothing about finance is worth a question back to someone who may not have it.
  if (
    scene.me.role !== 'owner' &&
    tryEach(FINANCE_CHANGES, open, scene).length > 0 &&
    (change?.meaning?.kind !== 'change' ||
      change.unread.length > 0 ||
      change.meaning.care === 'confirm')
  )
    return { clause, meaning: query({ tool: 'findInvoices', input: {} }), unread: [] };

  const badDate = clause.find('badDate');
  if (badDate && !is(clause.verb, 'mail', 'tell', 'send'))
    return { clause, meaning: say(`There is no such day as ${badDate.words}.`), unread: [badDate] };
  return change ?? readQuestion(terms, text, scene);
}
