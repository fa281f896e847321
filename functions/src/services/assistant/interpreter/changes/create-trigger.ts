import type { Clause } from '@server/services/assistant/interpreter/clause';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { namesOf } from '@server/services/assistant/interpreter/slots/links';
import { STATES } from '@server/services/assistant/interpreter/slots/states';
import { APPOINTMENTS } from '@server/services/assistant/interpreter/vocabulary/asides';
import { GLUE } from '@server/services/assistant/interpreter/vocabulary/cues';
import { RECORD_TYPES, type RecordType } from '@server/services/assistant/memory';

/** `anchor` is the word that the new record's name most likely follows. */
export type Creation = { type: RecordType; anchor: Term; isSeveral: boolean };

const PLAIN_VERBS = ['add', 'adding', 'create', 'creating'];
/** "Task *for Milo on Friday*: …" */
const HEADING = ['preposition', 'name', 'when'] as const;
const DATING_VERBS = ['add', 'schedule', 'book', 'pencil'];

function namesNewRecord(clause: Clause, kind: Term) {
  const lead = clause.before(kind, 'new', 'money', 'channel', 'quote', 'filler', ...STATES);
  if (clause.mood === 'statement') {
    if (lead && says(clause.before(lead), 'needs') && is(kind, 'deadlines')) return true;
    const isAnnounced =
      is(clause.before(kind, 'channel', 'money'), 'new') ||
      (is(clause.after(kind, ...(is(kind, 'deadlines') ? HEADING : [])), 'colon') &&
        !clause.before(kind, ...GLUE));
    return isAnnounced && (!is(kind, 'plural') || is(clause.after(kind), 'colon'));
  }

  // In "set both new leads to contacted", "new" is their status.
  const isOfStatus =
    is(clause.verb, 'set') &&
    !says(clause.verb, ...PLAIN_VERBS, 'log') &&
    (is(lead, 'all') || (is(kind, 'plural') && !says(lead, 'as') && !clause.has('colon')));
  const isIndefinite =
    says(lead, 'a', 'an', 'another') || (is(clause.before(kind), 'new') && !isOfStatus);
  const preposition = clause.before(
    kind,
    'article',
    'my',
    'filler',
    'new',
    ...(clause.has('quote') ? (['name'] as const) : []),
  );
  const joinsList = is(kind, 'plural')
    ? says(preposition, 'to', 'in', 'into', 'on', 'as')
    : says(preposition, 'as');
  const followsVerb =
    says(clause.verb, ...PLAIN_VERBS, 'log') &&
    clause.before(kind, 'article', 'number') === clause.verb;
  const isDescribed =
    says(clause.after(clause.verb as Term, 'particle', 'preposition'), 'a', 'an') &&
    !is(kind, 'plural') &&
    clause.terms
      .slice(clause.terms.indexOf(clause.verb as Term) + 2, clause.terms.indexOf(kind))
      .every((term) => !is(term, 'preposition'));
  return isIndefinite || joinsList || followsVerb || isDescribed;
}

/** "Put a site visit in for Friday", as against "put a hold on it until Friday". */
function putsInDiary(clause: Clause) {
  const { verb } = clause;
  if (!verb || !says(verb, 'put', 'pop', 'stick')) return false;
  const isPutIn = clause.terms.some(
    (term) =>
      says(term, 'in') && (clause.before(term) === verb || is(clause.after(term), 'preposition')),
  );
  return (
    clause.has('quote', 'agenda') || (isPutIn && says(clause.after(verb, 'preposition'), 'a', 'an'))
  );
}

/** "Add a lead", "new contact:", "put X down as a lead", "remind me to", "book X for Friday". */
export function takeCreation(clause: Clause): Creation | undefined {
  const { verb } = clause;
  if (verb && clause.orders('remind')) return { type: 'deadlines', anchor: verb, isSeveral: false };
  if (
    verb &&
    !clause.orders('create') &&
    !(says(verb, 'give', 'assign') && clause.has('deadlines'))
  )
    return undefined;

  // "Make Gate Lodge a qualified lead" is about one that exists.
  if (
    verb &&
    says(verb, 'make', 'set') &&
    is(clause.after(verb, 'article'), 'name') &&
    !says(clause.after(verb), 'a')
  )
    return undefined;

  // "A client meeting on Friday" is no client.
  const describesEvent = (term: Term) =>
    says(term, 'client', 'project') && says(clause.after(term), ...APPOINTMENTS);
  const kind = clause
    .all(...RECORD_TYPES)
    .find((term) => !describesEvent(term) && namesNewRecord(clause, term));
  const type = RECORD_TYPES.find((one) => is(kind, one));
  if (kind && type) {
    const adjective = clause.before(kind, 'channel', 'money');
    clause.use(verb, kind, is(adjective, 'new', 'number') ? adjective : undefined);
    clause.use(clause.all('hedge').find((term) => says(term, 'needs') && term.start < kind.start));
    if (is(kind, 'plural'))
      clause.use(
        clause.all('number').find((term) => term.start < kind.start && !is(term, 'money')),
      );
    const isSeveral = is(kind, 'plural') && !/pipeline|address book|list/.test(kind.words);
    return { type, anchor: kind, isSeveral };
  }

  const isDated =
    (says(verb, ...DATING_VERBS) || putsInDiary(clause)) &&
    clause.has('when') &&
    clause.all('number', 'span', 'duration').every((term) => is(term, 'clockTime'));
  const isKnown = namesOf(clause, 'deadlines').some(({ names }) =>
    names?.some(({ fit }) => fit === 'whole'),
  );
  return verb && isDated && !isKnown
    ? { type: 'deadlines', anchor: verb, isSeveral: false }
    : undefined;
}
