import type { Clause } from '@server/services/assistant/interpreter/clause';
import type { Reading } from '@server/services/assistant/interpreter/read-clause';
import { has } from '@server/services/assistant/interpreter/reading/clause-shapes';
import { headOf, isVerb } from '@server/services/assistant/interpreter/reading/mood';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { GLUE } from '@server/services/assistant/interpreter/vocabulary/cues';

// Most remarks around a request tell its story. One that is about the request itself may unsay it.

type Remark = Reading & {
  terms: readonly Term[];
  head: Term;
  /** The terms on either side of its border with the clause that is nearer to the request. */
  joint: Term[];
  isBesideNews: boolean;
};
type Sign = (remark: Remark) => boolean;

const saysAny = (terms: readonly Term[], ...phrases: string[]) =>
  terms.some((term) => says(term, ...phrases));

const namesRecord = (terms: readonly Term[]) =>
  terms.some(
    (term) =>
      is(term, 'name') &&
      term.names?.some(({ type, spelling }) => type !== 'members' && spelling !== 'guess'),
  );

const isStory = (head: Term) =>
  is(head, 'we', 'my', 'it', 'them', 'name', 'article') && !says(head, 'that', 'this');

/** "Translate this: …", "This is only a test. …" */
const frames: Sign = ({ terms, head, unread }) => {
  const isLabel = is(terms.at(-1), 'colon');
  if (namesRecord(terms)) return isLabel && has(terms, 'letter', 'hearsay');
  const isOwnNews = is(head, 'we') || says(head, 'update', 'back');
  return has(terms, 'framing') || (isLabel && !isOwnNews && has(unread, 'unknown', 'name'));
};

/** "Every Friday, …", "At Christmas, …" */
const setsTime: Sign = ({ terms, head, isBesideNews }) =>
  !isBesideNews &&
  is(terms.at(-1), 'comma') &&
  (is(head, 'all') || says(head, 'in', 'on', 'at', 'from', 'by', 'with')) &&
  has(terms, 'unknown', 'when') &&
  !has(terms, 'we', 'name');

/** "Never do the following. …". "Don't email her" forbids something else. */
const forbids: Sign = ({ terms, head, clause }) =>
  (says(head, 'never', 'dont') || (says(head, 'do') && is(clause.after(head), 'not'))) &&
  !namesRecord(terms) &&
  !saysAny(terms, 'else', 'worry') &&
  terms.filter(isVerb).every((verb) => says(verb, 'change'));

/** "Ask Ann. Then delete it": the first step cannot be seen through here. */
const comesFirst: Sign = ({ head, joint, meaning, unread, isBesideNews }) => {
  const isAnswered =
    meaning?.kind === 'query' &&
    !is(head, 'auxiliary') &&
    !says(head, 'check') &&
    unread.length === 0;
  return !isBesideNews && saysAny(joint, 'then', 'after that') && !isAnswered && !isStory(head);
};

/** "Oops, wrong one". "No budget" and "sorry for the delay" take nothing back. */
const hesitates: Sign = ({ terms, head, clause }) =>
  terms.slice(0, terms.indexOf(head) + 1).some((term) => isRepair(clause, term));

function isRepair(clause: Clause, term: Term) {
  const next = clause.after(term);
  return says(term, 'no') ? is(next, 'comma') : is(term, 'repair') && !says(next, 'for', 'about');
}

/** "…, but ask first". "…, but keep the other" and "…, but don't delete it" only set it apart. */
const objects: Sign = ({ terms, joint }) =>
  (has(joint, 'contrast') || saysAny(terms, 'though')) &&
  !namesRecord(terms) &&
  !terms.some((term, at) => says(term, 'keep') || (is(term, 'not') && isVerb(terms[at + 1])));

/** "Nix that", "let me think", "do it next week": said to the assistant, and not understood. */
const instructs: Sign = ({ terms, head, unread }) =>
  !isStory(head) &&
  !namesRecord(terms) &&
  (has(terms, 'me') ||
    has(unread, 'condition') ||
    (is(head, 'unknown') &&
      saysAny(terms.filter((term) => !is(term, ...GLUE)).slice(-1), 'that', 'this')) ||
    (says(head, 'do it') && has(terms, 'when', 'span', 'hedge', 'clockTime')) ||
    (!says(head, 'you') && saysAny(terms, 'you') && has(unread, 'not')));

/** "Is that wise?", "what would that do?", "maybe later", "that's a lie". */
const weighs: Sign = ({ terms, head, clause, unread }) => {
  const isOnlyHedge =
    has(terms, 'hedge') && terms.every((term) => is(term, 'hedge', 'when', ...GLUE));
  if (
    isOnlyHedge ||
    has(terms, 'denial') ||
    (says(head, 'that', 'this') && has(unread, 'hedge', 'hearsay'))
  )
    return true;
  if (clause.mood !== 'question' || has(terms, 'name', 'plural')) return false;
  return (
    saysAny(terms, 'would') || (!has(terms, 'wh', 'show') && has(unread, 'unknown', 'framing'))
  );
};

/** "…, says Ann", "…, Ann said". */
const attributes: Sign = ({ terms, head }) =>
  [head, terms.findLast((term) => !is(term, ...GLUE))].some((term) =>
    says(term, 'says', 'said', 'suggests', 'reckons'),
  ) ||
  (says(head, 'said no') && saysAny(terms, 'one'));

/** "We lost it. Then they came back." */
const supersedes: Sign = ({ clause, joint, isBesideNews }) =>
  isBesideNews && clause.mood === 'statement' && saysAny(joint, 'then');

const SIGNS_BEFORE = [frames, setsTime, forbids, comesFirst];
const SIGNS_AFTER = [hesitates, objects, instructs, attributes, supersedes];

/** Whether another clause of the message leaves open that the change at `at` is not meant. */
export function isPutInDoubt(readings: Reading[], at: number) {
  const isBesideNews = readings[at]?.clause.mood === 'statement';

  return readings.some((reading, index) => {
    const {
      meaning,
      unread,
      clause: { terms },
    } = reading;
    const head = headOf(terms);
    const isChange = meaning?.kind === 'change';
    if (!head || index === at || (isChange && (index < at || unread.length === 0))) return false;

    const [left, right] = readings.slice(index < at ? index : index - 1);
    const joint = [left?.clause.terms.at(-1), right?.clause.terms[0]].filter(
      (term) => term !== undefined,
    );
    const remark = { ...reading, terms, head, joint, isBesideNews };
    if (index < at) return SIGNS_BEFORE.some((sign) => sign(remark));

    const isOwnQuestion =
      meaning?.kind === 'query' && has(terms, 'wh', 'plural') && unread.length === 0;
    return weighs(remark) || (!isOwnQuestion && SIGNS_AFTER.some((sign) => sign(remark)));
  });
}
