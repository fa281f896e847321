import { has } from '@server/services/assistant/interpreter/reading/clause-shapes';
import { moodOf } from '@server/services/assistant/interpreter/reading/mood';
import type { Pieces } from '@server/services/assistant/interpreter/reading/repairs';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import {
  DOUBT_CUES,
  GLUE,
  PLEASANTRIES,
  SEPARATORS,
} from '@server/services/assistant/interpreter/vocabulary/cues';

// In "…, add her" and "…, log it", these put what was meant in the pronoun's place.

const hasCapital = (term: Term | undefined) => /^\p{Lu}/u.test(term?.text ?? '');

/** "Ada Finch rang, add her as a lead": the one stranger in the story is who is meant. */
export function nameStranger(terms: Term[]): Pieces | undefined {
  const at = terms.findIndex(
    (term, index) =>
      says(term, 'him', 'her', 'them') &&
      is(terms[index - 1], 'create') &&
      says(terms[index + 1], 'as', 'to', 'in', 'down'),
  );
  const pronoun = terms[at];
  const story = terms.slice(0, Math.max(at, 0));
  const name = story.filter(
    (term, index) =>
      // A surname may be any word: "Owen Price".
      (is(term, 'unknown', 'name') ||
        (is(story[index - 1], 'unknown') &&
          story[index - 1]?.isProper &&
          !is(term, 'we', 'when'))) &&
      hasCapital(term) &&
      (term.isProper || story[index + 1]?.isProper),
  );
  const [first, last] = [name[0], name.at(-1)];
  if (!pronoun || !first || !last?.isProper || !has(name, 'unknown')) return undefined;

  const [from, to] = [story.indexOf(first), story.indexOf(last)];
  const isOneName =
    to - from + 1 === name.length && ![story[from - 1], story[to + 1]].some(hasCapital);
  return isOneName ? [[0, pronoun.start], [first.start, last.end], [pronoun.end]] : undefined;
}

/** Where the enquiry begins in "we've had an enquiry from…", if only its arrival comes before it. */
function startOfEnquiry(story: Term[]) {
  const at = story.findIndex((term) => is(term, 'leads') && !is(term, 'plural'));
  const opening = story.slice(0, Math.max(at, 0));
  const isArrival = opening.every(
    (term) => is(term, 'arrived', 'new', 'channel', ...GLUE) || says(term, 'had'),
  );
  if (at < 0 || !isArrival || opening.some((term) => says(term, 'the'))) return undefined;
  return story.find(
    (term) => says(term, 'a', 'an', 'another') || is(term, 'new', 'channel', 'leads'),
  );
}

/** "We've had an enquiry from Oak Lodge, log it", "the survey is on Friday, add that as a task". */
export function nameNews(terms: Term[]): Pieces | undefined {
  const at = terms.findIndex(
    (term, index) =>
      says(term, 'it', 'that', 'this') &&
      (says(terms[index - 1], 'add', 'log', 'save', 'record', 'enter') ||
        (is(terms[index - 1], 'create') && says(terms[index + 1], 'in', 'down', 'as'))),
  );
  const pronoun = terms[at];
  if (!pronoun) return undefined;

  const before = terms.slice(0, at - 1);
  const length = before.findLastIndex((term) => !is(term, ...SEPARATORS, ...PLEASANTRIES)) + 1;
  const story = before.slice(0, length);
  const [last, mark] = [story.at(-1), before[length]];
  const isPlainFact =
    moodOf(story) === 'statement' &&
    !has(before, 'questionMark') &&
    !has(story, 'stop', 'framing', 'denial', ...DOUBT_CUES);
  if (!last || !mark || !isPlainFact) return undefined;

  const isDatedTask =
    has(story, 'when') && !has(story, 'was') && has(terms.slice(at + 1, at + 5), 'deadlines');
  const first = isDatedTask ? story[0] : startOfEnquiry(story);
  return first && [[mark.end, pronoun.start], [first.start, last.end], [pronoun.end]];
}
