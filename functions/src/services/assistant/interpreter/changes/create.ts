import { specOf } from '@domain/collections';
import { foldText } from '@domain/queries/search';
import {
  findLinkTerm,
  takeDetails,
  takeWorks,
} from '@server/services/assistant/interpreter/changes/create-details';
import {
  type Creation,
  takeCreation,
} from '@server/services/assistant/interpreter/changes/create-trigger';
import { takeTimeOfNews } from '@server/services/assistant/interpreter/changes/edit';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { askForMore, isSaying, type Pattern } from '@server/services/assistant/interpreter/meaning';
import { findNamed } from '@server/services/assistant/interpreter/reading/name-index';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import {
  capitalised,
  firstRun,
  namePart,
  takeText,
  trimmed,
} from '@server/services/assistant/interpreter/slots/free-text';
import { takeLink } from '@server/services/assistant/interpreter/slots/links';
import { allOf } from '@server/services/assistant/wording/markdown';

/** A task's title is a little sentence, so only a condition ends it. */
function titlePart(run: Term[]) {
  const end = run.findIndex((term) => says(term, 'if', 'unless', 'once', 'as soon as'));
  return trimmed(end < 0 ? run : run.slice(0, end));
}

/** "Our engineer Ada Finch" is called Ada Finch. */
function withoutTrade(clause: Clause, { type }: Creation, run: Term[]) {
  const start = run.findIndex((term) => term.isProper);
  const [first] = run;
  const isIntroduced =
    says(first, 'our', 'my friend') ||
    (type === 'contacts' && first && is(clause.before(first), 'article', 'my'));
  if (!isIntroduced || start < 1 || is(run[start - 1], 'preposition')) return run;

  clause.use(...run.slice(0, start));
  return run.slice(start);
}

function findName(clause: Clause, { type, anchor }: Creation) {
  const quote = clause.find('quote');
  const called = clause
    .all('called', 'title')
    .find(
      (term) =>
        !term.isProper &&
        !is(clause.before(term), 'wh', 'them') &&
        !says(clause.before(term), 'he', 'she'),
    );
  const isLabel = called && (type !== 'deadlines' || is(called, 'called'));
  const pronoun = isLabel ? clause.before(called, 'be') : clause.verb && clause.after(clause.verb);
  clause.use(isLabel ? called : undefined, is(pronoun, 'it', 'them', 'me') ? pronoun : undefined);
  if (quote) return [quote];

  const cut = type === 'deadlines' ? titlePart : namePart;
  const isNamedFirst = is(
    clause.before(anchor, 'article', 'new', 'my', 'filler', 'qualified', 'contacted'),
    'preposition',
    'be',
  );
  const places = [
    clause.following(isLabel ? called : anchor),
    clause.following(clause.verb ?? anchor),
  ];
  if (isNamedFirst && !isLabel)
    places.unshift(
      clause.verb
        ? clause.following(clause.verb)
        : clause.leftovers().filter(({ start }) => start < anchor.start),
    );
  const colon = clause.following(anchor).find((term) => is(term, 'colon'));
  const isBeforeName = (term: Term) => !clause.isFree(term) || !is(term, 'unknown', 'name');
  if (
    colon &&
    clause.following(anchor).every((term) => term.start > colon.start || isBeforeName(term))
  )
    places.unshift(clause.following(colon));
  return places.map((terms) => cut(firstRun(clause, terms))).find((run) => run.length > 0) ?? [];
}

/** "A, B and C", where the clause speaks of several. */
function takeNames(clause: Clause, creation: Creation, run: Term[]): string[] {
  const and = creation.isSeveral ? run.findIndex((term) => term.text === 'and') : -1;
  const own = and < 0 ? run : run.slice(0, and);
  const name = takeText(clause, own);

  const last = own.at(-1);
  const goesOn = creation.isSeveral && last && is(clause.after(last), 'and', 'comma');
  const rest = goesOn ? namePart(firstRun(clause, clause.following(last))) : [];
  return [
    name,
    ...(rest[0]?.isProper || is(rest[0], 'unknown') ? takeNames(clause, creation, rest) : []),
  ].filter(Boolean);
}

/** "Add a column to the leads" and "create a contact form" name nobody. */
function isCommonNoun(
  clause: Clause,
  { type, anchor, isSeveral }: Creation,
  [first, second]: Term[],
) {
  if (!first || first.isProper || type === 'deadlines') return false;
  const before = clause.before(first);
  return (
    (isSeveral && says(before, 'a', 'an')) ||
    (!second && (before === anchor || is(first, 'filler', 'all')))
  );
}

/** "A loft conversion in Hackney" and "joiner Ada Finch" describe somebody, and are not the name. */
function isDescription(clause: Clause, { type }: Creation, [first, ...rest]: Term[]) {
  if (type !== 'leads' && type !== 'contacts') return false;
  if (!first || first.isProper || is(first, 'number')) return false;
  const before = clause.before(first, 'filler');
  return says(before, 'a', 'an') || (!is(before, 'called') && rest.some((term) => term.isProper));
}

/** "The new project is in Leeds" and "a toast to the new project" speak of one that exists. */
function isOfKnownRecord(clause: Clause, { anchor }: Creation, [first]: Term[]) {
  if (!first || clause.terms.some((term) => is(term, 'called', 'colon', 'quote'))) return false;
  const isDefinite = says(clause.before(anchor, 'new'), 'the', 'our') && !is(anchor, 'plural');
  return clause.verb
    ? isDefinite && first.start < anchor.start && !first.isProper
    : isDefinite || says(clause.before(first), 'in');
}

/** "Add Ann to the call" joins her to something, and names no task. */
function isJoining(_clause: Clause, { type, anchor }: Creation, [first, second]: Term[]) {
  return type === 'deadlines' && says(anchor, 'add') && is(first, 'name') && says(second, 'to');
}

export const create: Pattern = (clause, scene) => {
  const creation = takeCreation(clause);
  if (!creation) return undefined;
  const { type } = creation;
  const { noun } = specOf(type);

  const details = takeDetails(clause, scene, type);
  const owner = takeLink(
    clause,
    scene,
    'members',
    findLinkTerm(
      clause,
      'members',
      'for',
      'give',
      'assign',
      'remind',
      ...(clause.has('owner') ? ['to', 'by'] : []),
    ),
  );
  if (isSaying(details)) return details;
  if (isSaying(owner)) return owner;
  if (owner) clause.takeAll('owner');

  const run = withoutTrade(clause, creation, findName(clause, creation));

  const isPlainlyNamed =
    clause.mood === 'order' ||
    run[0]?.isProper ||
    (run.every((term) => is(term, 'unknown', 'name')) && !clause.has('preposition', 'article')) ||
    clause.terms.some((term) => is(term, 'called', 'colon')) ||
    is(clause.after(creation.anchor), 'comma');
  const names = takeNames(clause, creation, run).map((name) =>
    type === 'deadlines' && !is(run[0], 'quote') ? capitalised(name.replace(/^to /, '')) : name,
  );
  if (names.length === 0) return clause.verb && askForMore(`What is the ${noun} called?`);
  if (type === 'deadlines' && !details.date)
    return askForMore('On which day is it due?', ['Today', 'Tomorrow', 'Next Monday']);

  const notes = details.notes ?? (type === 'leads' ? takeWorks(clause) : undefined);
  // What is left of "it came in today" and "who is on", once the details are taken.
  takeTimeOfNews(clause, scene);
  clause.takeAll('it', 'them', 'was', 'wh', 'arrived');
  clause.use(clause.terms.find((term) => says(term, 'had')));

  const isTaken = (name: string) => names.some((one) => foldText(one) === foldText(name));
  const isRepeat =
    findNamed(
      scene,
      (one) =>
        one.type === type &&
        isTaken(one.name) &&
        one.parentId === (details.project ?? one.parentId),
    ).length > 0;
  const isNoName = [isCommonNoun, isDescription, isOfKnownRecord, isJoining].some((test) =>
    test(clause, creation, run),
  );
  const records = names.map((name) => ({ ...details, notes, name }));
  return {
    kind: 'change',
    calls: [{ tool: 'createRecords', input: { type, records, owner: owner?.id } }],
    summary: `add ${isRepeat ? 'a second' : 'a'} ${noun} called ${allOf(names.map((name) => `“${name}”`))}`,
    targets: names.map((id) => ({ type, id, isPlanned: true })),
    care: isRepeat || !isPlainlyNamed || isNoName ? 'confirm' : 'implied',
  };
};
