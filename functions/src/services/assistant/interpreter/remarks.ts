import type { Clause } from '@server/services/assistant/interpreter/clause';
import { type Change, isWritten } from '@server/services/assistant/interpreter/meaning';
import type { Reading } from '@server/services/assistant/interpreter/read-clause';
import { has, namesRecord } from '@server/services/assistant/interpreter/reading/clause-shapes';
import { headOf, isVerb } from '@server/services/assistant/interpreter/reading/mood';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { givesReason, sortOf } from '@server/services/assistant/interpreter/reasons';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import { STATES } from '@server/services/assistant/interpreter/slots/states';
import {
  ERRANDS,
  SMALL_TALK,
  SMALL_TALK_JOINTS,
  SPARING,
  WEIGHING,
} from '@server/services/assistant/interpreter/vocabulary/asides';
import {
  DOUBT_CUES,
  GLUE,
  PLEASANTRIES,
} from '@server/services/assistant/interpreter/vocabulary/cues';
import { RECORD_TYPES } from '@server/services/assistant/memory';

// The ways to unsay a request are endless, so this lists what may stand beside one instead.

/** Another clause of the message that holds `request`. */
export type Remark = Reading & {
  terms: readonly Term[];
  head: Term;
  /** The terms on either side of its border with the clause that is nearer to the request. */
  joint: Term[];
  isBefore: boolean;
  request: Clause;
  change: Change;
};
type Kind = (remark: Remark) => boolean;

/** "Check with Ann" and "get it signed" read as questions too, but are steps to take first. */
const ASKS_TO_SEE = /^(show|list|count|pull up|(tell|give|let|remind) me)/;

const FIELDS = ['email', 'phone', 'company', 'address', 'value', 'due'] as const;

const saysAny = (terms: readonly Term[], ...phrases: string[]) =>
  terms.some((term) => says(term, ...phrases));

/** "Hope you're well", "what a relief". */
const isCourtesy: Kind = ({ terms }) => {
  const words = terms.filter((term) => !is(term, ...GLUE));
  const isWarm =
    saysAny(terms, ...SMALL_TALK) ||
    has(terms, 'thanks', 'greeting') ||
    (words.length === 0 && has(terms, ...PLEASANTRIES));
  return isWarm && words.every((term) => says(term, ...SMALL_TALK, ...SMALL_TALK_JOINTS));
};

/** One that is read in full, or an order that is plainly about a record of its own. */
const isRequest: Kind = ({ meaning, unread, clause, terms, head, joint, isBefore }) => {
  if (meaning?.kind === 'change' && unread.length === 0) return true;
  // In "ask Ann, then delete it", the first step has not been taken.
  const comesFirst = (isBefore && saysAny(joint, 'then', 'after that')) || is(head, 'tell');
  if (!clause.verb || !meaning || meaning.kind === 'query' || comesFirst) return false;
  const isOfRecord =
    namesRecord(terms) ||
    terms.some((term) => is(term, ...RECORD_TYPES) || (term.isProper && is(term, 'unknown')));
  return isOfRecord && !has(unread, ...DOUBT_CUES) && !saysAny(terms, 'first', 'keep', 'leave');
};

/** "…and what's due this week?", as against "what would that do?". */
const isOwnQuestion: Kind = ({ meaning, unread, terms, head, clause, isBefore }) =>
  meaning?.kind === 'query' &&
  (clause.mood === 'question' || is(head, 'brief')) &&
  !saysAny(terms, 'would') &&
  (is(head, 'wh', 'brief') ||
    ASKS_TO_SEE.test(head.words) ||
    (!isBefore && is(head, 'auxiliary'))) &&
  (unread.length === 0 || (has(terms, 'plural') && !has(terms, 'it', ...DOUBT_CUES)));

/** "…, so update the lead", "…and confirm". */
const repeats: Kind = ({ terms, head, isBefore }) =>
  !isBefore &&
  says(head, 'update', 'save', 'record', 'log', 'note', 'confirm', 'do it') &&
  terms.every(
    (term) => term === head || is(term, 'it', 'them', ...FIELDS, ...RECORD_TYPES, ...GLUE),
  );

/** "Keep the other", "don't email anyone", "nothing else". */
const setsApart: Kind = ({ terms, head, clause, request, change }) => {
  const isRefusal = is(says(head, 'do') ? clause.after(head) : head, 'not');
  if (!isRefusal && !says(head, 'keep', 'leave')) return false;
  const isPlain = terms.every(
    (term) =>
      isVerb(term) ||
      is(term, 'name', 'it', 'them', ...RECORD_TYPES, ...STATES, ...GLUE) ||
      says(term, ...SPARING),
  );
  if (!isPlain) return false;

  const verb = terms.find((term) => term !== head && isVerb(term));
  const isOtherAct =
    isRefusal &&
    is(verb, 'mail', 'tell', 'remove', 'convert', 'assign', 'setState', 'bill') &&
    request.verb !== undefined &&
    !is(verb, ...request.verb.cues);
  const namesTarget = terms.some(
    (term) =>
      is(term, 'name') &&
      bestOf(term.names).some(({ id }) => change.targets.some((target) => target.id === id)),
  );
  const isOfOthers = namesRecord(terms) || saysAny(terms, 'else', 'other', 'others', 'rest');
  return (
    isOtherAct || (isOfOthers && !namesTarget && !is(clause.after(verb ?? head), 'it', 'them'))
  );
};

/** "No wait, put it back". */
const regrets: Kind = ({ terms, request, isBefore }) =>
  isBefore && is(request.verb, 'undo') && terms.every((term) => is(term, 'repair', ...GLUE));

const KINDS = [isCourtesy, regrets, isRequest, isOwnQuestion, repeats, setsApart, givesReason];

/** "Oops, they rang". "No budget" and "sorry for the delay" take nothing back. */
function hesitates({ terms, head, clause, isBefore, meaning, unread }: Remark) {
  if (isBefore || (meaning && unread.length === 0)) return false;
  return terms.slice(0, terms.indexOf(head) + 1).some((term) => {
    const next = clause.after(term);
    return says(term, 'no') ? is(next, 'comma') : is(term, 'repair') && !says(next, 'for', 'about');
  });
}

/** "…. Remind me to think about it": free text is read in full, and may still leave the change open. */
function defers({ meaning, clause, terms, head, change, joint, isBefore }: Remark) {
  if (isWritten(change) || !meaning || meaning.kind === 'query') return false;
  if (meaning.kind === 'change' && !isWritten(meaning)) return false;
  if (change.targets.some(({ isPlanned }) => isPlanned)) return false;
  // In "remind me to ring on Friday and mark it won", both may be for Friday.
  if (isBefore && is(head, 'remind') && !has(joint, 'stop')) return true;
  if (sortOf(change) === 'setback' && has(terms, 'remind', 'deadlines')) {
    const namesColleague = terms.some((term) => is(term, 'name') && !namesRecord([term]));
    if (namesColleague || !saysAny(terms, ...ERRANDS)) return true;
  }

  return terms.some(
    (term) =>
      !term.isProper &&
      !is(term, 'name') &&
      (WEIGHING.test(term.words) ||
        (term !== head && is(term, 'condition', 'not', 'retract', 'framing', 'denial')) ||
        (is(term, 'hedge') && !says(term, 'will')) ||
        says(term, 'do it', 'do', 'it') ||
        (says(term, 'that', 'this') && is(clause.before(term), 'preposition'))),
  );
}

/** Whether every other clause of the message is of a kind that leaves the change standing. */
export function isAccountedFor(readings: Reading[], own: Reading, change: Change) {
  return readings.every((reading, index) => {
    const { terms } = reading.clause;
    const head = headOf(terms);
    if (reading === own) return true;
    if (!head) return terms.every((term) => is(term, ...GLUE));

    const isBefore = index < readings.indexOf(own);
    const [left, right] = readings.slice(isBefore ? index : index - 1);
    const joint = [left?.clause.terms.at(-1), right?.clause.terms[0]].filter(
      (term) => term !== undefined,
    );
    const remark = { ...reading, terms, head, joint, isBefore, request: own.clause, change };
    return !hesitates(remark) && !defers(remark) && KINDS.some((isOfKind) => isOfKind(remark));
  });
}
