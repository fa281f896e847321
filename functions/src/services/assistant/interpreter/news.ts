import type { Clause } from '@server/services/assistant/interpreter/clause';
import { type Change, isWritten } from '@server/services/assistant/interpreter/meaning';
import { has } from '@server/services/assistant/interpreter/reading/clause-shapes';
import { headOf } from '@server/services/assistant/interpreter/reading/mood';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { bestOf } from '@server/services/assistant/interpreter/slots/candidates';
import { PLACES, THINGS, VERDICTS } from '@server/services/assistant/interpreter/vocabulary/asides';
import { SEPARATORS } from '@server/services/assistant/interpreter/vocabulary/cues';

// Patterns skip the small words and ignore word order. In a statement, those may be what it is about.

type Test = (term: Term, clause: Clause, change: Change) => boolean;

/** "We lost the spa *list*", "it is running *well*". */
const isMoreThanPadding: Test = (term, clause) => {
  const before = clause.before(term);
  if (!clause.isFree(term) || is(before, ...SEPARATORS)) return false;
  const isPlace =
    says(term, ...PLACES) && says(clause.before(term, 'article', 'filler'), 'in', 'on', 'for');
  return says(term, ...VERDICTS, ...THINGS, ...PLACES) && !isPlace;
};

/** "It is 5k over" compares, where "it went up 5k" tells of a change. */
const isComparison: Test = (term, clause) =>
  is(term, 'number', 'percent') &&
  !has(clause.terms, 'moved', 'paid') &&
  [clause.before(term), clause.after(term)].some(
    (other) => is(other, 'particle') || says(other, 'under'),
  );

/** "The joinery has arrived" is not about the joinery drawings, as "the drawings are done" is. */
const isOtherThing: Test = (term, clause, { targets }) => {
  const match = bestOf(term.names).find(({ id }) => targets.some((target) => target.id === id));
  if (!match || match.fit === 'whole' || !is(term, 'name') || term.isProper) return false;
  if (term.words.includes(' ') || has(clause.terms, 'deadlines', 'deals', 'leads')) return false;

  const isLastWord = match.fit === 'part' && !match.name.toLowerCase().includes(` ${term.words} `);
  const isOutcome =
    match.type === 'deals' &&
    clause.terms.some((other) => is(other, 'won', 'lost', 'negotiation', 'value', 'money'));
  const mayBeAnything =
    match.type === 'deadlines' ||
    (['leads', 'deals'].includes(match.type) && is(clause.before(term), 'article'));
  return mayBeAnything && !isLastWord && !isOutcome;
};

/** "So it's done then", "sorry we lost it", "I already moved it": each takes it as known. */
function isKnownAlready({ terms }: Clause) {
  const words = terms.filter((term) => !is(term, 'stop'));
  return (
    (says(words[0], 'so') && says(words.at(-1), 'then')) ||
    (says(words[0], 'sorry') && is(words[1], 'we')) ||
    words.some(
      (term, at) => says(term, 'already') && says(words[at + 1], 'moved', 'changed', 'pushed'),
    )
  );
}

/** Whether a statement says what its pattern took it to say, and no more. */
export function isPlainNews(clause: Clause, change: Change) {
  if (isWritten(change)) return true;
  const start = headOf(clause.terms)?.start ?? 0;
  const tests = [isMoreThanPadding, isComparison, isOtherThing];
  return (
    !isKnownAlready(clause) &&
    !clause.terms.some(
      (term) => term.start >= start && tests.some((test) => test(term, clause, change)),
    )
  );
}
