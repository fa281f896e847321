import type { Clause } from '@server/services/assistant/interpreter/clause';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import {
  type Cue,
  SEPARATORS,
  VERB_CUES,
} from '@server/services/assistant/interpreter/vocabulary/cues';

const PADDING = [
  'now',
  'too',
  'asap',
  'instead',
  'just',
  'again',
  'pronto',
  'mate',
  'pal',
  'buddy',
  'dude',
  'um',
  'uh',
];
const LOOSE_ENDS: Cue[] = [...SEPARATORS, 'preposition', 'article', 'be', 'polite', 'thanks', 'my'];
const ENDS_NAME: Cue[] = [
  'wh',
  'we',
  'be',
  'was',
  'have',
  'it',
  'them',
  'condition',
  'hedge',
  'hearsay',
  'not',
  'repair',
  'polite',
  'link',
  'when',
  'bound',
  'called',
  'moved',
  'plural',
];
const WITHIN_NAME = ['of', 'on', 'in', 'at', "'s"];

/** Other fillers can be part of a name: "yoga studio", "good news". */
const isPadding = (term: Term) =>
  says(term, ...PADDING) ||
  (is(term, 'filler') &&
    (is(term, 'yes') ||
      /ly$|^(for|as|right|real|straight|by) [a-z]/.test(term.text) ||
      is(term, 'agenda')));

function trim(run: readonly Term[], isLoose: (term: Term) => boolean) {
  const isKept = (term: Term) => term.isProper || !isLoose(term);
  return run.slice(Math.max(0, run.findIndex(isKept)), run.findLastIndex(isKept) + 1);
}

/** Without the small words that joined it to the rest of the sentence. */
export function trimmed(run: readonly Term[]) {
  return trim(run, (term) => is(term, ...LOOSE_ENDS) || isPadding(term));
}

/** All that follows a term, such as the text of a note. */
export function restAfter(clause: Clause, term: Term) {
  const rest = clause.following(term);
  const start = rest.findIndex((other) => !is(other, 'comma', 'colon', 'stop'));
  const end = rest.findLastIndex(
    (other) =>
      !is(other, ...SEPARATORS) &&
      !(says(other, 'please', 'thanks', 'for me') && !is(clause.before(other), 'hearsay')),
  );
  return start < 0 ? [] : rest.slice(start, end + 1);
}

/** The first stretch of free terms, up to a punctuation mark or a term that is taken. */
export function firstRun(clause: Clause, terms: readonly Term[]): Term[] {
  const end = terms.findIndex((term) => !clause.isFree(term) || is(term, 'stop', 'comma', 'colon'));
  const run = trimmed(end < 0 ? terms : terms.slice(0, end));
  if (run.length === 0 && end >= 0) return firstRun(clause, terms.slice(end + 1));
  return is(run[0], 'quote') ? run.slice(0, 1) : run;
}

/** A run as far as it reads as a name: "Mill House who rang" ends before "who". */
export function namePart(run: readonly Term[]): Term[] {
  if (is(run[0], 'particle') && !run[0]?.isProper) return namePart(trimmed(run.slice(1)));
  const end = run.findIndex((term, at) => {
    if (term.isProper || at === 0) return false;
    if (is(term, 'and')) return is(run[at + 1], 'article', ...VERB_CUES) && !run[at + 1]?.isProper;
    if (says(term, ...WITHIN_NAME) || (says(term, 'by') && says(run[at + 1], 'the')))
      return !says(term, "'s", 'of') && !run.slice(at + 1, at + 3).some((next) => next.isProper);
    return is(term, 'preposition', 'particle', ...ENDS_NAME);
  });
  return trimmed(end < 0 ? run : run.slice(0, end));
}

/** The name or short value that follows a label. */
export function phraseAfter(clause: Clause, label: Term) {
  return namePart(firstRun(clause, clause.following(label)));
}

export function takeText(clause: Clause, run: readonly Term[]) {
  clause.use(...run);
  return clause.textOf(run);
}

export function capitalised(text: string) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
