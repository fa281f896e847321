import { headOf, isVerb, moodOf } from '@server/services/assistant/interpreter/reading/mood';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { STATES } from '@server/services/assistant/interpreter/slots/states';
import { type Cue, SEPARATORS } from '@server/services/assistant/interpreter/vocabulary/cues';
import { RECORD_TYPES } from '@server/services/assistant/memory';

export const VALUES: Cue[] = [
  ...STATES,
  'when',
  'span',
  'percent',
  'number',
  'duration',
  'emailValue',
  'phoneValue',
];

export const has = (terms: readonly Term[], ...cues: readonly Cue[]) =>
  terms.some((term) => is(term, ...cues));

export const namesRecord = (terms: readonly Term[]) =>
  terms.some(
    (term) =>
      is(term, 'name') &&
      term.names?.some(({ type, spelling }) => type !== 'members' && spelling !== 'guess'),
  );

export function fromHead(terms: Term[]) {
  const head = headOf(terms);
  return head ? terms.slice(terms.indexOf(head)) : [];
}

export function untilSeparator(terms: Term[]) {
  const end = terms.findIndex((term) => is(term, ...SEPARATORS));
  return end < 0 ? terms : terms.slice(0, end);
}

/** "Email April" is an order; "email is…" and "email a@b.example" are details of a record. */
export function startsOrder([first, second]: Term[]) {
  if (!isVerb(first) || !second || is(second, ...SEPARATORS)) return is(first, 'undo');
  if (is(first, 'email')) return is(second, 'name', 'it', 'them', 'article');
  return !(is(first, ...STATES) && is(second, 'plural'));
}

export function startsClause(next: Term[]) {
  const segment = untilSeparator(next);
  const [first] = segment;
  if (startsOrder(next) || is(first, 'wh', 'auxiliary', 'we', 'not', 'retract', 'brief'))
    return true;
  if (is(first, 'show') && !is(first, 'title')) return true;
  if (is(first, 'it') && has(segment, 'emailValue', 'phoneValue') && segment.length <= 3)
    return false;
  if (says(first, 'they', 'he', 'she')) return true;
  const verbs = segment.filter((term) => !says(term, "'s") || is(first, 'it'));
  return is(first, 'name', 'article', 'it') && has(verbs, 'be', 'was', 'have', 'hearsay', 'hedge');
}

export function isCreating(terms: Term[]) {
  const [head, ...rest] = fromHead(terms);
  const kindAt = rest.findIndex((term) => is(term, ...RECORD_TYPES));
  const isOfRecord =
    kindAt < 0 || has(rest.slice(0, kindAt), 'name') || says(rest[kindAt - 1], 'the');
  const isIndefinite = says(rest[kindAt - 1], 'a', 'an') || is(rest[kindAt], 'plural');
  return is(rest[kindAt - 1], 'new')
    ? !is(head, 'set', 'remove', 'assign') || is(head, 'create')
    : is(head, 'create', 'new') && (isIndefinite || !isOfRecord);
}

/** Mails, notes, tasks and prompts go on in the user's own words, which are not requests. */
export function opensFreeText(terms: Term[]) {
  const [head, ...rest] = fromHead(terms);
  if (is(head, 'mail', 'tell', 'remind', 'note', 'notes')) return true;
  if (!isVerb(head)) return false;
  return (
    has(rest, 'notes', 'render', 'image', 'video', 'world3d') ||
    (is(head, 'send') && has(rest, 'letter')) ||
    (isCreating(terms) &&
      has(rest, 'deadlines') &&
      rest.some((term, at) =>
        says(term, 'to')
          ? !is(rest[at + 1], 'name', 'article')
          : term.words.startsWith('to ') && !is(term, 'deadlines'),
      ))
  );
}

/** "Mark A as won and B as lost" leaves its second verb out. */
export function isParallel(current: Term[], next: Term[]) {
  const isComplete = (terms: Term[]) =>
    has(terms, 'name') &&
    terms.some(
      (term, at) => is(term, ...VALUES) || (is(term, 'name', 'me') && says(terms[at - 1], 'to')),
    );
  return moodOf(current) !== 'question' && isComplete(current) && isComplete(untilSeparator(next));
}

/** "Add a lead called A and a contact called B", "… and another called B". */
export function isAnother(separator: Term, [article, ...rest]: Term[]) {
  return (
    is(separator, 'and') &&
    says(article, 'a', 'an', 'another') &&
    has(rest.slice(0, 2), 'called', ...RECORD_TYPES)
  );
}
