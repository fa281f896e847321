import { nameNews, nameStranger } from '@server/services/assistant/interpreter/reading/antecedents';
import {
  fromHead,
  has,
  opensFreeText,
  startsOrder,
  untilSeparator,
} from '@server/services/assistant/interpreter/reading/clause-shapes';
import { moodOf } from '@server/services/assistant/interpreter/reading/mood';
import {
  findReplacement,
  isAlike,
} from '@server/services/assistant/interpreter/reading/replacement';
import { splitClauses } from '@server/services/assistant/interpreter/reading/split-clauses';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import {
  DOUBT_CUES,
  GLUE,
  PLEASANTRIES,
  SEPARATORS,
} from '@server/services/assistant/interpreter/vocabulary/cues';
import type { Request } from '@server/services/assistant/memory';

/** The stretches of a text that remain, in their new order. The last runs to the text's end. */
export type Pieces = [start: number, end?: number][];

/** A clause that breaks off at `last`, and all that follows it. */
type Break = { clause: Term[]; last: Term; rest: Term[] };

function rewrite({ text, pins }: Request, pieces: Pieces): Request {
  const result: Request = { text: '', pins: [] };
  for (const [start, end = text.length] of pieces) {
    const shift = result.text.length - start;
    // A mention begins at its "@", just before its term.
    for (const pin of pins.filter((one) => one.end > start && one.end <= end))
      result.pins.push({ ...pin, start: Math.max(pin.start, start) + shift, end: pin.end + shift });
    result.text += text.slice(start, end);
  }
  return result;
}

function splitAtFirst(terms: Term[], test: (term: Term, at: number) => boolean) {
  const at = terms.findIndex(test);
  return at < 0
    ? ([terms, []] as [Term[], Term[]])
    : ([terms.slice(0, at), terms.slice(at)] as const);
}

const isHesitation = (term: Term) => is(term, 'repair', 'filler', 'stop', 'comma', 'colon');

/** "…to Monday, no wait, Tuesday", "…to 5k, make that 6k". */
function replaceValue({ clause, last, rest }: Break): Pieces | undefined {
  const isMakeIt = (at: number) => says(rest[at], 'make') && says(rest[at + 1], 'it', 'that');
  const [marker, after] = splitAtFirst(
    rest,
    (term, at) =>
      !(isHesitation(term) || says(term, 'call it') || isMakeIt(at) || isMakeIt(at - 1)),
  );
  const isMarked = marker.some((term) => is(term, 'repair') || says(term, 'that'));
  const found =
    isMarked &&
    !has([...marker, ...untilSeparator(after)], 'besides') &&
    findReplacement(clause, marker, after);
  if (!found) return undefined;
  const { old, fresh } = found;
  return [[0, old.start], [fresh.start, fresh.end], [old.end, last.end], [fresh.end]];
}

/** "Delete X. Actually, just archive it." */
function replaceOrder({ clause, rest }: Break): Pieces | undefined {
  const [marker, after] = splitAtFirst(rest, (term) => !isHesitation(term) && !is(term, 'polite'));
  const order = untilSeparator(after);
  const [dropped] = fromHead(clause);
  const [verb] = order;
  // In "no reply to my emails", "no" takes nothing back.
  const isMarked = has(marker, 'repair') && !says(marker.at(-1), 'no');
  if (
    !isMarked ||
    !dropped ||
    !verb ||
    !startsOrder(after) ||
    is(verb, 'undo', 'tell', 'mail', 'send')
  )
    return undefined;
  if (
    moodOf(clause) !== 'order' ||
    has(clause, ...DOUBT_CUES) ||
    has([...marker, ...order], 'besides')
  )
    return undefined;

  const pronoun = order.find((term) => is(term, 'it', 'them'));
  if (!pronoun) return [[0, dropped.start], [verb.start]];
  const name = clause.find((term) => is(term, 'name'));
  if (!name || has(clause, 'unknown', 'possessive')) return undefined;
  return [[0, dropped.start], [verb.start, pronoun.start], [name.start, name.end], [pronoun.end]];
}

/** "Mark A, not B, as lost", "…as lost rather than deleting it": what is ruled out can go. */
function dropContrast({ clause, last, rest }: Break): Pieces | undefined {
  const [, [not, ...after]] = splitAtFirst(rest, (term) => !is(term, 'comma', 'and'));
  if (!says(not, 'not', 'but not', 'rather than', 'instead of')) return undefined;
  if (moodOf(clause) === 'question' || has(clause, 'all', 'plural')) return undefined;

  const [, [first, second, ...others]] = splitAtFirst(
    after,
    (term) => !is(term, 'article', 'preposition'),
  );
  const isOtherDeed = first?.words.endsWith('ing') && is(second, 'it', 'them') && !says(not, 'not');
  const [end, next, afterNext] = isOtherDeed ? [second, ...others] : [first, second, ...others];
  if (
    !end ||
    !(isOtherDeed || clause.some((term) => isAlike(term, end) && term.words !== end.words))
  )
    return undefined;
  if (next && !is(next, 'preposition', ...SEPARATORS, ...PLEASANTRIES)) return undefined;
  const goesOn = next && is(next, 'comma') && is(afterNext, 'preposition');
  return [[0, last.end], [goesOn ? next.end : end.end]];
}

/** The request put more plainly by one step, such as a slip taken out. Undefined where it is plain. */
export function repaired(request: Request, terms: Term[]) {
  const named = nameStranger(terms) ?? nameNews(terms);
  if (named) return rewrite(request, named);

  if (!terms.some((term) => is(term, 'repair', 'not') || says(term, 'make'))) return undefined;
  for (const [at, last] of terms.entries()) {
    const rest = terms.slice(at + 1);
    const mayBreak = is(rest[0], 'repair', 'not', ...GLUE) || says(rest[0], 'make');
    if (!mayBreak || is(last, 'repair', 'not', ...GLUE)) continue;

    const clause = splitClauses(terms.slice(0, at + 1)).at(-1) ?? [];
    if (opensFreeText(clause)) return undefined;
    // A verb that is lent by an earlier clause is not this one's to drop.
    const isWhole = terms[at + 1 - fromHead(clause).length] === fromHead(clause)[0];
    const broken = { clause, last, rest };
    const pieces =
      replaceValue(broken) ?? (isWhole ? replaceOrder(broken) : undefined) ?? dropContrast(broken);
    if (pieces) return rewrite(request, pieces);
  }
  return undefined;
}
