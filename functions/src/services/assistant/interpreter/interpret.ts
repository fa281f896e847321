import { completeRequest, isNo, isYes } from '@server/services/assistant/interpreter/answers';
import type { Change } from '@server/services/assistant/interpreter/meaning';
import { EXAMPLES } from '@server/services/assistant/interpreter/queries/studio';
import { readClause, type Reading } from '@server/services/assistant/interpreter/read-clause';
import { isVerb, headOf } from '@server/services/assistant/interpreter/reading/mood';
import { readTerms } from '@server/services/assistant/interpreter/reading/read-terms';
import { splitClauses } from '@server/services/assistant/interpreter/reading/split-clauses';
import { is, type Term } from '@server/services/assistant/interpreter/reading/term';
import { isSure, isVetoed } from '@server/services/assistant/interpreter/restraint';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import { DOUBT_CUES, GLUE } from '@server/services/assistant/interpreter/vocabulary/cues';
import type { Memory, Ref, Request, StoredCall } from '@server/services/assistant/memory';
import { allOf, escapeMarkdown } from '@server/services/assistant/wording/markdown';

/** A tool to call, or markdown to say. */
export type Step = StoredCall | string;

export type Interpretation = {
  steps: Step[];
  choices: string[];
  awaiting: Partial<Pick<Memory, 'offer' | 'question'>>;
  /** Changes nothing, and was read to the last word. */
  isPlainQuestion: boolean;
};

/** More than this is a pasted text, whose sentences are not the user's requests. */
const CLAUSES_MAX = 8;
const UNREAD_SHOWN_TERMS = 8;

const UNCHANGED = 'I have changed nothing.';
const NOT_UNDERSTOOD =
  'Sorry, I did not understand that, so I have changed nothing. I can answer questions about your leads, contacts, deals, projects and deadlines, keep them up to date, log time and draft emails.';

function only(steps: Step[], choices: string[] = []): Interpretation {
  return { steps, choices, awaiting: {}, isPlainQuestion: false };
}

/** What "it" means in the next clause. After anything unclear it means nothing. `isOwn` where this message set it. */
function focusAfter({ clause, meaning }: Reading, focus: Ref[], isOwn: boolean): Ref[] {
  if (meaning?.kind === 'change' && meaning.care !== 'confirm' && !clause.has('unknown'))
    return meaning.targets;

  const isClear = (term: Term) =>
    ![clause.before(term), clause.after(term)].some(
      (other) =>
        is(other, 'unknown', 'number') &&
        (other?.isProper || !term.names?.some(({ fit }) => fit === 'whole')),
    );
  const names = clause.terms.filter((term) => is(term, 'name'));
  const goesOn =
    is(headOf(clause.terms), 'it', 'them', 'we') && !clause.terms.some(({ isProper }) => isProper);
  if (
    names.length === 0 &&
    ((goesOn && isOwn) || (meaning?.kind !== 'query' && !clause.has('unknown')))
  )
    return focus;
  return names
    .filter(isClear)
    .flatMap((term) =>
      bestOf(term.names).filter(({ type, spelling }) => type !== 'members' && spelling !== 'guess'),
    );
}

function readClauses(clauses: Term[][], text: string, scene: Scene) {
  let { focus } = scene.memory;
  return clauses.map((terms) => {
    const reading = readClause(terms, text, { ...scene, memory: { ...scene.memory, focus } });
    focus = focusAfter(reading, focus, focus !== scene.memory.focus);
    return reading;
  });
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

function sayUnread(readings: Reading[]) {
  const words = readings
    .flatMap(({ unread }) => unread)
    .slice(0, UNREAD_SHOWN_TERMS)
    .map(({ text }) => text);
  return words.length > 0
    ? `I did not follow “${escapeMarkdown(words.join(' '))}”, so I have not done that.`
    : '';
}

function respond(readings: Reading[], request: Request): Interpretation {
  const result = only([]);
  const offers: [Reading, Change][] = [];
  const hasRequest = readings.some(
    ({ clause }) => !clause.terms.every((term) => is(term, ...GLUE)),
  );
  const hasChange = readings.some(({ meaning }) => meaning?.kind === 'change');

  for (const [at, reading] of readings.entries()) {
    const { meaning, clause, unread } = reading;
    const isRemark =
      clause.mood === 'order' ||
      (unread.length > 0 && !clause.terms.some((term) => is(term, 'wh', 'show', 'questionMark')));
    const isForbidding = unread.some(
      (term) => is(term, 'not') && isVerb(clause.after(term, 'filler', 'preposition')),
    );
    const isPleasantry = clause.terms.every((term) => is(term, ...GLUE)) && hasRequest;
    if (!meaning || isPleasantry || isExplanation(readings, reading)) continue;

    if (meaning.kind === 'query') {
      if (!isForbidding && !(isRemark && hasChange)) result.steps.push(...meaning.calls);
    } else if (
      (meaning.kind === 'change' || clause.verb || isForbidding) &&
      isVetoed(readings, at)
    ) {
      continue;
    } else if (meaning.kind === 'saying') {
      result.steps.push(meaning.text);
      result.choices = meaning.choices ?? [];
      if (meaning.question)
        result.awaiting.question = { ...requestOf(reading, request), ...meaning.question };
    } else if (isSure(readings, reading, meaning)) result.steps.push(...meaning.calls);
    else if (meaning.care === 'bulk') result.steps.push(sayUnread(readings));
    else offers.push([reading, meaning]);
  }

  if (offers.length > 0) {
    const summary = escapeMarkdown(allOf(offers.map(([, change]) => change.summary)));
    result.steps.push(
      `${sayUnread(offers.map(([reading]) => reading))} Shall I ${summary}?`.trim(),
    );
    return {
      ...result,
      choices: ['Yes', 'No'],
      awaiting: { offer: offers.flatMap(([, { calls }]) => calls) },
    };
  }

  const unread = readings.flatMap((reading) => reading.unread);
  const isDoubted = unread.some((term) => is(term, ...DOUBT_CUES));
  if (result.steps.length === 0) {
    const isUnderstood =
      isDoubted &&
      (readings.some(({ meaning }) => meaning) || !unread.some((term) => is(term, 'unknown')));
    return isUnderstood
      ? only([`Understood. ${UNCHANGED}`])
      : only([NOT_UNDERSTOOD], ['What can you do?', ...EXAMPLES]);
  }

  const isUnheeded =
    readings.every(({ meaning }) => meaning?.kind !== 'saying') &&
    readings.some(
      (one) =>
        one.clause.mood !== 'question' &&
        one.unread.length > 0 &&
        one.clause.terms.some((term) => is(term, 'name') || term === one.clause.verb),
    );
  if (isUnheeded && !hasChange) result.steps.unshift(`${UNCHANGED} This is how things stand.`);
  const isAnswered = readings.every(({ meaning }) => meaning?.kind === 'query');
  return { ...result, isPlainQuestion: isAnswered && unread.length === 0 };
}

/** The clause alone, at its place in the text, so that answering its question repeats no other. */
function requestOf({ clause }: Reading, { text, pins }: Request): Request {
  const own = clause.terms.reduce((kept, { start, end }, at) => {
    const gap = text.slice(kept.length, start);
    const isJoint = at > 0 && !/[\p{L}\p{N}]/u.test(gap);
    return (isJoint ? kept + gap : kept.padEnd(start)) + text.slice(start, end);
  }, '');
  return { text: own, pins };
}

/** What a message asks for, as tool calls and things to say. It is pure: the tools do the rest. */
export function interpret(request: Request, scene: Scene): Interpretation {
  const terms = readTerms(request, scene);
  const { offer, question } = scene.memory;
  if (offer.length > 0 && isYes(terms)) return only(offer);
  if ((offer.length > 0 || question) && isNo(terms)) return only([`All right. ${UNCHANGED}`]);

  const completed = question && completeRequest(question, request, terms);
  if (completed)
    return interpret(completed, { ...scene, memory: { ...scene.memory, question: null } });

  const clauses = splitClauses(terms);
  return respond(
    clauses.length > CLAUSES_MAX ? [] : readClauses(clauses, request.text, scene),
    request,
  );
}
