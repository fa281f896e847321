import { isDeepStrictEqual } from 'node:util';

import { requestOf } from '@server/services/assistant/interpreter/answers';
import { type Clause } from '@server/services/assistant/interpreter/clause';
import type { Change, Query } from '@server/services/assistant/interpreter/meaning';
import { EXAMPLES } from '@server/services/assistant/interpreter/queries/studio';
import type { Reading } from '@server/services/assistant/interpreter/read-clause';
import { headOf, isVerb } from '@server/services/assistant/interpreter/reading/mood';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { isSure, isVetoed } from '@server/services/assistant/interpreter/restraint';
import { type Cue, DOUBT_CUES, GLUE } from '@server/services/assistant/interpreter/vocabulary/cues';
import {
  type Memory,
  RECORD_TYPES,
  type Request,
  type StoredCall,
} from '@server/services/assistant/memory';
import { allOf, escapeMarkdown } from '@server/services/assistant/wording/markdown';

/** A tool to call, or markdown to say. */
export type Step = StoredCall | string;

export type Interpretation = {
  steps: Step[];
  choices: string[];
  memory: Partial<Pick<Memory, 'offer' | 'question' | 'focus' | 'lastQuery'>>;
  /** Changes nothing, and was read to the last word. */
  isPlainQuestion: boolean;
};

const UNREAD_SHOWN_TERMS = 8;
const LIMITS: Cue[] = [
  ...(['when', 'span', 'number', 'percent', 'except', 'name', 'channel', 'unbillable'] as const),
  ...(['largest', 'smallest', 'oldest', 'average'] as const),
];

export const UNCHANGED = 'I have changed nothing.';
const AS_IT_STANDS = `${UNCHANGED} This is how things stand.`;
const NOT_UNDERSTOOD =
  'Sorry, I did not understand that, so I have changed nothing. I can answer questions about your leads, contacts, deals, projects and deadlines, keep them up to date, log time and draft emails.';

export function only(steps: Step[], choices: string[] = []): Interpretation {
  return { steps, choices, memory: {}, isPlainQuestion: false };
}

/** In "it has gone cold, so delete it", the news only explains the order. */
function isExplanation(readings: Reading[], { clause, meaning, unread }: Reading) {
  const ordered = readings.flatMap((other) =>
    other.clause.verb && other.meaning?.kind === 'change' ? [other.meaning] : [],
  );
  if (clause.mood !== 'statement' || ordered.length === 0) return false;
  if (meaning?.kind !== 'change' || unread.length > 0) return true;

  const edited = ordered.filter(({ calls }) =>
    calls.some(({ tool }) => /^(update|delete|convert)/.test(tool)),
  );
  return edited.some(({ targets }) =>
    targets.some(({ id }) => meaning.targets.some((own) => own.id === id && !own.isPlanned)),
  );
}

/** "It is finished. I sent it this morning" tells one piece of news twice. */
function isRetold(earlier: Reading[], { clause, meaning }: Reading) {
  return (
    clause.mood === 'statement' &&
    meaning?.kind === 'change' &&
    earlier.some(
      (other) =>
        other.meaning?.kind === 'change' &&
        other.unread.length === 0 &&
        isDeepStrictEqual(other.meaning.calls, meaning.calls),
    )
  );
}

const isPleasantry = ({ clause }: Reading) => clause.terms.every((term) => is(term, ...GLUE));

/** Whether a clause gets a response of its own, given the rest of the message. */
function isHeeded(reading: Reading, at: number, readings: Reading[]) {
  const { meaning, clause, unread } = reading;
  if (isPleasantry(reading)) return readings.every(isPleasantry);
  if (isExplanation(readings, reading) || isRetold(readings.slice(0, at), reading)) return false;
  const isForbidden = unread.some(
    (term) => is(term, 'not') && isVerb(clause.after(term, 'filler', 'preposition')),
  );
  // "Which leads have no email?" forbids nothing.
  if (isForbidden && !is(headOf(clause.terms), 'wh')) return false;
  if (meaning?.kind !== 'query') {
    // "Hopefully it moves to May" needs no question about the day.
    const isNews = clause.mood === 'statement' && clause.terms.some((term) => is(term, 'name'));
    return !(meaning?.kind === 'change' || clause.verb || isNews) || !isVetoed(readings, at);
  }

  const isAsked = clause.terms.some((term) => is(term, 'wh', 'show', 'questionMark'));
  const isRemark = clause.mood === 'order' || (unread.length > 0 && !isAsked);
  return !isRemark || readings.every((other) => other.meaning?.kind !== 'change');
}

function quoted(terms: Term[]) {
  const words = terms.slice(0, UNREAD_SHOWN_TERMS).map(({ text }) => text);
  return `“${escapeMarkdown(words.join(' '))}”`;
}

function sayUnread(readings: Reading[]) {
  const unread = readings.flatMap((reading) => reading.unread);
  return unread.length > 0 ? [`I did not follow ${quoted(unread)}, so I have not done that.`] : [];
}

/** "*Residential* leads", "deals in *retail*", "the *oldest* invoice", "leads with *no phone*". */
function narrows(clause: Clause, term: Term) {
  const before = clause.before(term, 'article');
  return (
    is(term, ...LIMITS) ||
    [term, before].some((one) => says(one, 'no', 'without') && one !== clause.terms[0]) ||
    (is(term, 'unknown') &&
      (is(clause.after(term), 'invoices', ...RECORD_TYPES) || says(before, 'in', 'how many')))
  );
}

/** An answer says so where it may be taken for a change, or for narrower than it is. */
function answerSteps({ clause, unread }: Reading, { calls }: Query): Step[] {
  const isList = calls.every(({ tool }) => tool.startsWith('find'));
  // A list that lost its "not" would hold the very records that were to be left out.
  const isInverted = unread.some((term) => {
    const filter = clause.after(term, 'preposition', 'article', 'owner', 'source', 'due');
    return (
      (says(term, 'not', 'isnt', 'arent') || is(term, 'except')) &&
      filter &&
      is(filter, 'name', 'channel', 'when') &&
      !clause.isFree(filter)
    );
  });
  if (isList && isInverted && clause.terms.some((term) => is(term, 'plural', 'wh')))
    return [
      'I cannot leave records out of a list that way. These are the ones that you ruled out.',
      ...calls,
    ];

  const namesRecord = clause.terms.some((term) => is(term, 'name'));
  if (clause.mood !== 'question' && unread.length > 0 && (namesRecord || clause.verb))
    return [AS_IT_STANDS, ...calls];

  const limits = unread.filter((term) => narrows(clause, term));
  return (isList || calls[0]?.tool === 'showKpis') && limits.length > 0
    ? [...calls, `I could not narrow that by ${quoted(limits)}.`]
    : calls;
}

function sayNothingDone(readings: Reading[]) {
  const unread = readings.flatMap((reading) => reading.unread);
  const isFollowed =
    readings.some(({ meaning }) => meaning) || !unread.some((term) => is(term, 'unknown'));
  const isAsked = readings.some(({ clause }) => is(headOf(clause.terms), 'wh'));
  return isFollowed && !isAsked && unread.some((term) => is(term, ...DOUBT_CUES))
    ? only([`Understood. ${UNCHANGED}`])
    : only([NOT_UNDERSTOOD], ['What can you do?', ...EXAMPLES]);
}

export function respond(readings: Reading[], request: Request): Interpretation {
  const { steps, memory } = only([]);
  const offers = new Map<Reading, Change>();
  let choices: string[] = [];

  for (const reading of readings.filter(isHeeded)) {
    const { meaning, clause } = reading;
    if (meaning?.kind === 'query') {
      steps.push(...answerSteps(reading, meaning));
    } else if (meaning?.kind === 'saying') {
      steps.push(meaning.text);
      choices = meaning.choices ?? [];
      if (meaning.question)
        memory.question = { ...requestOf(clause, request), ...meaning.question };
    } else if (meaning) {
      if (isSure(readings, reading, meaning, request.text)) steps.push(...meaning.calls);
      else if (meaning.care === 'bulk' && !clause.has('suggestion'))
        steps.push(...sayUnread(readings));
      else offers.set(reading, meaning);
    } else if (clause.verb && steps.length > 0 && clause.has('unknown')) {
      steps.push(...sayUnread([reading]));
    }
  }

  if (offers.size > 0) {
    const changes = [...offers.values()];
    const summary = escapeMarkdown(allOf(changes.map((change) => change.summary)));
    const unclear = readings.filter(
      (one) => offers.has(one) || one.unread.some((term) => is(term, 'emailValue', 'phoneValue')),
    );
    const asking = only([...steps, ...sayUnread(unclear), `Shall I ${summary}?`], ['Yes', 'No']);
    return { ...asking, memory: { offer: changes.flatMap(({ calls }) => calls) } };
  }

  // "Suppose we lost it, what is the pipeline then?" is answered without supposing.
  const supposes = readings.some(({ unread }) =>
    unread.some((term) => says(term, 'if', 'suppose', 'supposing', 'assuming', 'imagine')),
  );
  if (supposes && typeof steps[0] === 'object') steps.unshift(AS_IT_STANDS);

  const isPlainQuestion = readings.every(
    (one) => isPleasantry(one) || (one.meaning?.kind === 'query' && one.unread.length === 0),
  );
  return steps.length > 0 ? { steps, choices, memory, isPlainQuestion } : sayNothingDone(readings);
}
