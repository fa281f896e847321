import { foldText } from '@domain/queries/search';
import { type Clause } from '@server/services/assistant/interpreter/clause';
import { moodOf } from '@server/services/assistant/interpreter/reading/mood';
import { is, type Term } from '@server/services/assistant/interpreter/reading/term';
import { ORDINALS } from '@server/services/assistant/interpreter/reading/tokens';
import { GLUE } from '@server/services/assistant/interpreter/vocabulary/cues';
import type { Memory, Request } from '@server/services/assistant/memory';

type Question = NonNullable<Memory['question']>;

export function isYes(terms: Term[]) {
  return (
    terms.some((term) => is(term, 'yes')) &&
    terms.every(
      (term) => is(term, 'yes', 'polite', 'thanks', 'comma', 'stop') && !is(term, 'questionMark'),
    )
  );
}

export function isNo(terms: Term[]) {
  const isRefusal = (term: Term) => is(term, 'not', 'retract') || term.words === 'cancel';
  return (
    terms.some(isRefusal) &&
    terms.every((term) => isRefusal(term) || is(term, 'auxiliary', ...GLUE))
  );
}

/** By its label, by words that only one label has, or by its place: "the second one". */
function pickOption({ options }: Question, { text }: Request, terms: Term[]) {
  const words = terms
    .filter((term) => !is(term, ...GLUE) && term.words !== 'one')
    .map((term) => foldText(term.text));
  const fitting = options.filter(
    ({ label }) => words.length > 0 && words.every((word) => foldText(label).includes(word)),
  );

  return (
    options.find(({ label }) => foldText(label) === foldText(text.trim())) ??
    (words.length === 1 ? options[ORDINALS.indexOf(words[0] ?? '')] : undefined) ??
    (fitting.length === 1 ? fitting[0] : undefined)
  );
}

/** The earlier request with this answer put in. Undefined where the message is something new. */
export function completeRequest(
  question: Question,
  answer: Request,
  terms: Term[],
): Request | undefined {
  const { text, pins, span, takesSentence } = question;
  if (span) {
    const option = pickOption(question, answer, terms);
    return option && { text, pins: [...pins, { type: option.type, id: option.id, ...span }] };
  }

  const isSmallTalk = terms.every((term) => is(term, ...GLUE));
  const isSentence = terms.some(
    (term) => !term.isProper && is(term, 'we', 'be', 'have', 'plural', 'brief', 'help', 'not'),
  );
  if (moodOf(terms) !== 'statement' || isSmallTalk || (isSentence && !takesSentence))
    return undefined;
  const start = `${text.replace(/[.?!\s]{1,10}$/, '')}: `;
  const moved = answer.pins.map((pin) => ({
    ...pin,
    start: pin.start + start.length,
    end: pin.end + start.length,
  }));
  return { text: start + answer.text, pins: [...pins, ...moved] };
}

/** The clause alone, at its place in the text, so that answering its question repeats no other. */
export function requestOf(clause: Clause, { text, pins }: Request): Request {
  const own = clause.terms.reduce((kept, { start, end }, at) => {
    const gap = text.slice(kept.length, start);
    const isJoint = at > 0 && !/[\p{L}\p{N}]/u.test(gap);
    return (isJoint ? kept + gap : kept.padEnd(start)) + text.slice(start, end);
  }, '');
  return { text: own, pins };
}
