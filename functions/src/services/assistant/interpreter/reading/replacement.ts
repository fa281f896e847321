import { has, isCreating } from '@server/services/assistant/interpreter/reading/clause-shapes';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { STATES } from '@server/services/assistant/interpreter/slots/states';
import {
  type Cue,
  PLEASANTRIES,
  SEPARATORS,
} from '@server/services/assistant/interpreter/vocabulary/cues';
import { RECORD_TYPES, type Span } from '@server/services/assistant/memory';

type Replacement = { old: Span; fresh: Span };

const SORTS: (readonly Cue[])[] = [
  STATES,
  RECORD_TYPES,
  ['when'],
  ['span'],
  ['number', 'percent'],
  ['duration'],
  ['emailValue'],
  ['phoneValue'],
  ['channel'],
];

/** Whether one term could stand in the other's place. */
export function isAlike(a: Term, b: Term) {
  if (!is(a, 'name') || !is(b, 'name'))
    return SORTS.some((cues) => is(a, ...cues) && is(b, ...cues));
  return Boolean(a.names?.some(({ type }) => b.names?.some((other) => other.type === type)));
}

const isNameWord = (term: Term) => term.isProper || is(term, 'unknown', 'name');

/** "…called Weir View, sorry, Weir House". One word in the place of two may mend either. */
function findNewName(clause: Term[], after: Term[]): Replacement | undefined {
  const old = clause.slice(clause.findLastIndex((term) => !isNameWord(term)) + 1);
  const length = after.findIndex((term) => !isNameWord(term));
  const fresh = length < 0 ? after : after.slice(0, length);
  const [oldStart, oldEnd, start, end] = [old[0], old.at(-1), fresh[0], fresh.at(-1)];
  if (!oldStart || !oldEnd || !start || !end || fresh.length < old.length) return undefined;

  const isName = end.isProper || fresh.some(({ words }) => old.some((term) => says(term, words)));
  if (!isName || (length >= 0 && !is(after[length], 'preposition', ...SEPARATORS, ...PLEASANTRIES)))
    return undefined;
  return {
    old: { start: oldStart.start, end: oldEnd.end },
    fresh: { start: start.start, end: end.end },
  };
}

function findValue(clause: Term[], marker: Term[], after: Term[]): Replacement | undefined {
  const at = after.findIndex((term) => !is(term, 'article', 'preposition'));
  const fresh = after[at];
  const lead = after.slice(0, at).find((term) => !is(term, 'article') && !says(term, 'as', 'to'));
  const old = clause.findLast(
    (term, index) =>
      fresh && isAlike(term, fresh) && (!lead || says(clause[index - 1], lead.words)),
  );
  if (!old || !fresh) return undefined;

  const isAdjacent = old === clause.at(-1);
  const isNoun = is(fresh, 'proposal', 'negotiation', 'channel', ...RECORD_TYPES);
  // "Invoice no 2" and "lost, no proposal" correct nothing.
  if (says(marker.at(-1), 'no') && (!isAdjacent || isNoun)) return undefined;

  // In "actually, Tuesday is a holiday" the value begins a remark.
  const next = after[at + 1];
  const standsAlone = !next || is(next, 'preposition', ...SEPARATORS, ...PLEASANTRIES);
  const goesOn = isAdjacent && (is(next, 'name', ...STATES) || says(next, 'do', "'s"));
  return standsAlone || goesOn ? { old, fresh } : undefined;
}

/** What the words after a marker such as "sorry, I mean" stand in for, in the clause before it. */
export function findReplacement(clause: Term[], marker: Term[], after: Term[]) {
  const namesAnew = isCreating(clause) || has(clause, 'rename');
  const isValue = after[0] && !is(after[0], 'unknown', 'name');
  return namesAnew && !isValue ? findNewName(clause, after) : findValue(clause, marker, after);
}
