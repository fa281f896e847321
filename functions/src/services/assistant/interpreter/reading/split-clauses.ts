import {
  fromHead,
  has,
  isAnother,
  isCreating,
  isParallel,
  opensFreeText,
  startsClause,
  startsOrder,
  untilSeparator,
  VALUES,
} from '@server/services/assistant/interpreter/reading/clause-shapes';
import { isVerb, moodOf } from '@server/services/assistant/interpreter/reading/mood';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import {
  type Cue,
  DOUBT_CUES,
  GLUE,
  SEPARATORS,
} from '@server/services/assistant/interpreter/vocabulary/cues';
import { RECORD_TYPES } from '@server/services/assistant/memory';

const LOOK_AHEAD_TERMS = 30;
const DETAILS: Cue[] = [
  'email',
  'phone',
  'source',
  'company',
  'value',
  'due',
  'called',
  'title',
  'notes',
  'channel',
  'status',
  'emailValue',
  'phoneValue',
  'money',
];

/** Free text ends only where plain reported words are followed by an order or question about records. */
function endsFreeText(current: Term[], separator: Term, next: Term[]) {
  const isRequest = startsOrder(next) || is(next[0], 'wh', 'show');
  const last = current.findLast((term) => !is(term, ...SEPARATORS));
  if (!isRequest || is(separator, 'colon', 'comma')) return false;
  if (is(last, 'quote')) return true;

  const said = fromHead(current).slice(1);
  const opener = said.findIndex((term) => says(term, 'that', 'saying', 'about', 'say', 'know'));
  const isReported =
    opener >= 0 &&
    !said
      .slice(opener + 1)
      .some((term) => is(term, 'polite', 'hedge', 'condition') || says(term, 'to', 'you', 'can'));
  const isDatedTask = is(last, 'when') && has(current, 'remind', 'deadlines');
  const isAboutRecords =
    has(untilSeparator(next), 'name', 'overdue', 'due', ...RECORD_TYPES) ||
    (isDatedTask && is(next[0], 'assign'));
  return !has(said, 'colon') && (isReported || isDatedTask) && isAboutRecords;
}

/** What the next clause takes over from this one: "could you", and the verb if it has none. */
function lentTerms(current: Term[], separator: Term, next: Term[]) {
  const manner = is(separator, 'stop', 'reason')
    ? []
    : current.filter((term) => is(term, 'polite', 'intent'));
  const verb = fromHead(current).slice(0, 1);
  if (isCreating(current) && isAnother(separator, next)) {
    const kind = has(next.slice(0, 3), ...RECORD_TYPES)
      ? []
      : current.filter((term) => is(term, ...RECORD_TYPES));
    return [...manner, ...verb, ...kind.slice(0, 1)];
  }

  const lacksVerb =
    moodOf(current) === 'order' &&
    is(separator, 'and', 'comma') &&
    !startsClause(next) &&
    isParallel(current, next);
  return lacksVerb ? [...manner, ...verb] : startsOrder(next) ? manner : [];
}

function endsAt(current: Term[], separator: Term, rest: Term[]) {
  const next = fromHead(rest);
  if (next.length === 0) return false;
  if (fromHead([...current, separator]).length === 0) return is(separator, 'stop');
  if (opensFreeText(current)) return endsFreeText(current, separator, next);
  if (is(separator, 'reason')) return true;

  const segment = untilSeparator(next);
  if (isCreating(current) && moodOf([...current, separator]) !== 'question') {
    if (isAnother(separator, next)) return true;
    const isDetail = !startsOrder(next) && !is(next[0], 'wh', 'name') && has(segment, ...DETAILS);
    return !isDetail && !is(separator, 'colon') && (is(separator, 'stop') || startsClause(next));
  }
  if (is(separator, 'stop')) return true;
  const isListOfNames = fromHead(current).every((term) =>
    is(term, 'name', 'article', 'comma', 'and'),
  );
  // "Mill Lane: add a deadline" gives its order a topic. "Milo, add a deadline" gives it to Milo.
  const isTopic =
    !has(segment, 'it', 'them') &&
    !current.some(({ names }) => names?.some(({ type }) => type === 'members'));
  if (
    isListOfNames &&
    (startsOrder(next) ? isTopic && !is(separator, 'and') : is(separator, 'and'))
  )
    return false;
  if (has(current, 'all', 'plural') && moodOf(current) === 'order' && !startsOrder(next))
    return is(next[0], 'wh', 'show', 'we', 'it', 'them');

  const isAside =
    is(separator, 'comma') &&
    !has(segment, 'name', ...VALUES) &&
    has(current, 'name') &&
    !has(current, 'address') &&
    has(segment, 'unknown') &&
    segment.every((term) => !term.isProper || is(term, ...GLUE));
  return startsClause(next) || isParallel(current, next) || isAside;
}

/** Speech has no commas: "we won it please mark it". */
function runsOn(current: Term[], [term, second, third]: Term[]) {
  const isOrder = is(term, 'polite')
    ? isVerb(second) && is(third, 'it', 'them')
    : isVerb(term) && is(second, 'it', 'them');
  return (
    isOrder &&
    has(current, 'name') &&
    moodOf(current) === 'statement' &&
    !has(current, ...DOUBT_CUES) &&
    !is(current.at(-1), 'preposition', 'we', 'auxiliary', 'polite')
  );
}

/** The same after a whole order: "mark A done move B to Friday", "mark A lost they never replied". */
function followsOrder(current: Term[], [term, ...rest]: Term[]) {
  const object = rest.find((other) => !is(other, 'article'));
  const isNext =
    says(term, 'they', 'he', 'she', 'theyre', 'theyve') ||
    (is(term, 'set', 'shift', 'remove', 'assign') && is(object, 'name'));
  return (
    isNext &&
    is(current.at(-1), ...VALUES) &&
    has(current, 'name') &&
    moodOf(current) === 'order' &&
    !has(current, ...DOUBT_CUES) &&
    !isCreating(current) &&
    !opensFreeText(current)
  );
}

/** In "archive it as the client has left", "as" means "because". */
function opensReason(current: Term[], term: Term, rest: Term[]) {
  return (
    says(term, 'as') &&
    is(rest[0], 'we', 'it', 'them', 'article', 'name') &&
    startsClause(rest) &&
    untilSeparator(rest).length > 2 &&
    has(current, 'name') &&
    moodOf(current) === 'order' &&
    !isCreating(current) &&
    !opensFreeText(current)
  );
}

/** One row of terms for each request or remark. A separator stays with the clause before it. */
export function splitClauses(terms: Term[]) {
  const clauses: Term[][] = [];
  let current: Term[] = [];

  for (const [at, term] of terms.entries()) {
    const rest = terms.slice(at + 1, at + LOOK_AHEAD_TERMS);
    if (is(term, ...SEPARATORS) && endsAt(current, term, rest)) {
      clauses.push([...current, term]);
      current = [...new Set(lentTerms(current, term, fromHead(rest)))];
    } else if (opensReason(current, term, rest)) {
      clauses.push([...current, { ...term, cues: ['reason'] }]);
      current = [];
    } else if ([runsOn, followsOrder].some((test) => test(current, [term, ...rest]))) {
      clauses.push(current);
      current = [term];
    } else {
      current.push(term);
    }
  }
  return [...clauses, current].filter((clause) => clause.length > 0);
}
