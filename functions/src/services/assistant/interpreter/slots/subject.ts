import type { Clause } from '@server/services/assistant/interpreter/clause';
import { type Change, say, type Saying } from '@server/services/assistant/interpreter/meaning';
import { namedBy } from '@server/services/assistant/interpreter/reading/name-index';
import {
  is,
  type NameMatch,
  says,
  type Term,
} from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import {
  type Candidates,
  findCandidates,
  isListedAfter,
  KINDS,
  related,
} from '@server/services/assistant/interpreter/slots/candidates';
import { askWhich, notFound } from '@server/services/assistant/interpreter/slots/questions';
import type { Ref } from '@server/services/assistant/memory';
import type { ToolCall } from '@server/services/assistant/tools/all-tools';
import { allOf } from '@server/services/assistant/wording/markdown';

/** The records that a clause is about, all of one type. */
export type Subject<T extends Ref['type']> = {
  type: T;
  matches: NameMatch[];
  ids: string[];
  /** Their names, for a sentence. */
  label: string;
  /** The name or pronoun that stood for them. */
  term?: Term;
  care: Change['care'];
};

export function toSubject<T extends Ref['type']>(
  type: T,
  matches: NameMatch[],
  term?: Term,
): Subject<T> {
  const isExact = matches.every(({ fit, spelling }) => fit === 'whole' && spelling === 'exact');
  const isGuess = matches.some(({ spelling }) => spelling === 'guess');
  return {
    type,
    matches,
    term,
    ids: matches.map(({ id }) => id),
    label: allOf(matches.map(({ name }) => name)),
    care: isGuess ? 'confirm' : isExact && is(term, 'name') ? 'named' : 'implied',
  };
}

/** Of two deadlines with one name, people mean the one that is still open. */
function preferOpen(scene: Scene, matches: NameMatch[]) {
  const open = matches.filter(
    (match) => !scene.deadlines.some(({ id, done }) => done && id === match.id),
  );
  return matches.length > 1 && open.length > 0 ? open : matches;
}

/** A converted lead lives on as its contact. To delete one, the user must still say which. */
function preferContact(clause: Clause, { leads }: Scene, matches: NameMatch[]) {
  if (matches.length === 1 || is(clause.verb, 'remove')) return matches;
  const ids = new Set(matches.map(({ id }) => id));
  const converted = leads.filter(({ contactId }) => contactId && ids.has(contactId));
  return matches.filter(
    ({ type, id }) => type !== 'leads' || !converted.some((lead) => lead.id === id),
  );
}

function takeNamed<T extends Ref['type']>(clause: Clause, scene: Scene, found: Candidates[]) {
  const chosen: NameMatch[] = [];
  for (const [at, { term, support, ...one }] of found.entries()) {
    const previous = found[at - 1];
    const matches = preferOpen(
      scene,
      preferContact(clause, scene, one.matches).filter(
        ({ type }) => type === (chosen[0]?.type ?? type),
      ),
    );
    if (previous && (matches.length === 0 || !isListedAfter(clause, previous.term, term))) break;

    const determiner = clause.before(term);
    clause.use(
      term,
      ...support,
      says(determiner, 'that', 'this', 'both') || is(determiner, 'called') ? determiner : undefined,
    );
    if (matches.length > 1) return askWhich(scene, term, matches);
    chosen.push(...matches);
  }
  if (chosen.length > 1) clause.use(clause.all('all').find((term) => says(term, 'both')));
  return toSubject(chosen[0]?.type as T, chosen, found[0]?.term);
}

/** "It", "them", "that project", or no word at all: whatever was last spoken of. */
function takeFocus<T extends Ref['type']>(clause: Clause, scene: Scene, types: readonly T[]) {
  const kind = clause.all(...KINDS).find((term) => !is(term, 'status'));
  const pronoun = clause.all('it', 'them').at(-1);
  if (clause.has('name') || (!pronoun && (clause.has('unknown', 'all') || is(kind, 'plural'))))
    return undefined;

  const focus = scene.memory.focus.flatMap((ref): NameMatch[] =>
    // A record that this message is about to add has only its name.
    ref.isPlanned
      ? [{ ...ref, name: ref.id, parentId: null, fit: 'whole', spelling: 'exact' }]
      : namedBy(scene, ref),
  );
  const meant = kind && says(pronoun, 'his', 'her', 'their') ? related(scene, focus, kind) : focus;
  const matches = meant.filter(
    ({ type }) => types.includes(type as T) && (!kind || kind.cues.some((cue) => cue === type)),
  );
  const [first] = matches;
  if (!first) return undefined;

  const meansAll = is(pronoun, 'them') && matches.every(({ type }) => type === first.type);
  if (matches.length > 1 && !meansAll) return pronoun && askWhich(scene, pronoun, matches);
  clause.use(pronoun, kind);
  const subject = toSubject(first.type as T, matches, pronoun ?? kind);
  return matches.length > 1 ? { ...subject, care: 'bulk' as const } : subject;
}

/** The records named or pointed at, a question if a name fits several, or nothing. */
export function takeSubject<T extends Ref['type']>(
  clause: Clause,
  scene: Scene,
  types: readonly T[],
): Subject<T> | Saying | undefined {
  const found = findCandidates(clause, scene, types);
  const subject =
    found.length > 0 ? takeNamed<T>(clause, scene, found) : takeFocus(clause, scene, types);
  if (subject && 'type' in subject)
    clause.takeAll(...KINDS.filter((kind) => kind === subject.type));
  return subject;
}

export function changeOf(
  { type, ids, care }: Subject<Ref['type']>,
  summary: string,
  ...calls: ToolCall[]
): Change {
  return { kind: 'change', calls, summary, care, targets: ids.map((id) => ({ type, id })) };
}

/** What to say to an order whose subject could not be found. */
export function missingSubject(clause: Clause): Saying {
  const name =
    clause.find('unknown') ??
    (clause.terms.some((term) => is(term, ...KINDS)) ? clause.find('name') : undefined);
  if (name) return notFound(clause, name);
  return clause.has('name')
    ? say('That does not apply to this kind of record, so I have changed nothing.')
    : say('Which record do you mean? Say it again with its name.');
}
