import {
  type EditReader,
  takeTimeOfNews,
} from '@server/services/assistant/interpreter/changes/edit';
import { isDoubtful } from '@server/services/assistant/interpreter/changes/state-doubts';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { untilSeparator } from '@server/services/assistant/interpreter/reading/clause-shapes';
import { is, says, type Term } from '@server/services/assistant/interpreter/reading/term';
import { STATES, STATES_OF } from '@server/services/assistant/interpreter/slots/states';
import { type Cue, GLUE } from '@server/services/assistant/interpreter/vocabulary/cues';
import { RECORD_TYPES, type RecordType } from '@server/services/assistant/memory';
import type { FieldsInput } from '@server/services/assistant/tools/record-fields';
import { sayStatus } from '@server/services/assistant/wording/record-lines';

const EVENTS: Cue[] = ['won', 'lost', 'done', 'contacted', 'qualified', 'converted', 'archived'];

/** The state that is asked for, as against those that describe: "mark the *new* leads as *lost*". */
function findTarget(clause: Clause) {
  const end = clause.find('except')?.start ?? Infinity;
  const states = clause
    .all(...STATES)
    .filter((term) => term.start < end || says(clause.before(term), 'as'));
  const asked = states.filter((term) => {
    const describesKind =
      is(term, 'plural') ||
      (is(clause.after(term), ...RECORD_TYPES, 'name') && is(term, 'new', 'open'));
    const isNoun =
      is(term, 'proposal') &&
      states.length > 1 &&
      is(clause.before(term), 'name', 'article', 'possessive', 'filler');
    return (
      !describesKind &&
      !isNoun &&
      !is(clause.after(term), 'plural') &&
      !says(clause.before(term), 'from')
    );
  });
  return asked.find((term) => says(clause.before(term, 'article'), 'as', 'to')) ?? asked.at(-1);
}

/** "The report is in", "the pack went out". */
function findArrival(clause: Clause) {
  return clause.terms.find(
    (term) =>
      (is(term, 'arrived') ||
        (says(term, 'in', 'out') && is(clause.before(term, 'filler'), 'be', 'moved'))) &&
      clause
        .following(term)
        .every(
          (other) =>
            is(other, 'when', ...GLUE) &&
            !is(other, 'preposition') &&
            !says(other, 'next week') &&
            !is(other, 'month'),
        ),
  );
}

/** Whether a statement reports that the state has been reached. */
function isNews(clause: Clause, target: Term) {
  const hasCopula = clause.has('be', 'was', 'moved') || says(clause.before(target), 'as', 'to');
  if (is(target, 'new', 'open') || says(target, 'win', 'wins', 'lose', 'hold', 'convert'))
    return says(target, 'win') && hasCopula;
  // "I'm lost" tells of the speaker.
  if (is(target, 'lost') && says(clause.before(target, 'filler'), 'am', 'im')) return false;
  if (is(target, 'setState'))
    return says(target, 'complete') && is(clause.before(target, 'filler'), 'be', 'name');
  if (is(target, 'contacted') && !says(target, 'contacted'))
    return !is(clause.before(target, ...GLUE), 'name', 'it', 'them');
  if (!is(target, 'proposal', 'negotiation')) return true;
  // "The spa proposal is out" tells of a document.
  if (is(clause.after(target), 'be', 'was', 'have', 'moved')) return false;
  return hasCopula || is(target, 'negotiation') || is(clause.before(target), 'colon');
}

/** In "we lost it to another firm", who won it does not matter. */
function takeRival(clause: Clause, target: Term) {
  const to = clause.following(target).find((term) => says(term, 'to'));
  const rival = to && says(target, 'lost') ? untilSeparator(clause.following(to)) : [];
  if (says(rival[0], 'a', 'another', 'someone', 'somebody'))
    clause.use(...rival.filter((term) => is(term, 'unknown', 'filler', 'about')));
}

function fieldsOf(type: RecordType, state: string) {
  if (type === 'deadlines') return { done: state === 'done' };
  return (type === 'deals' ? { stage: state } : { status: state }) as FieldsInput;
}

/** "We got the Mill Lane job." */
export const readWinning: EditReader = (clause, scene) => {
  const got = clause.terms.find(
    (term) => says(term, 'got') && is(clause.before(term, 'filler'), 'we'),
  );
  if (!got || !says(clause.after(got), 'the') || !is(clause.after(got, 'article'), 'name'))
    return undefined;
  if (clause.terms.some((term) => is(term, 'preposition', 'particle', ...STATES))) return undefined;

  takeTimeOfNews(clause, scene);
  return { types: ['deals'], applyTo: () => ({ fields: { stage: 'won' }, words: 'to won' }) };
};

export const readStateEdit: EditReader = (clause, scene) => {
  const isStatement = clause.mood === 'statement';
  const named = findTarget(clause);
  const arrival = isStatement && !named ? findArrival(clause) : undefined;
  const target =
    (is(clause.verb, 'setState') &&
    !is(clause.before(named ?? (clause.verb as Term)), 'preposition')
      ? clause.verb
      : named) ?? arrival;
  if (!target || (isStatement && !isNews(clause, target))) return undefined;

  // "Unmark it as lost" does not say what it is instead.
  if (/^un(mark|tick|check)/.test(clause.verb?.words ?? '') && !is(target, 'done', 'open'))
    return undefined;

  const cues: readonly Cue[] = arrival
    ? ['done']
    : is(clause.verb, 'open') && is(target, 'done')
      ? ['open']
      : target.cues;
  const stateFor = (type: RecordType) => STATES_OF[type].find((state) => cues.includes(state));
  clause.use(target);
  takeRival(clause, target);
  clause.takeAll('moved');
  if (is(target, ...EVENTS)) clause.takeAll('was');

  return {
    types: arrival ? ['deadlines'] : RECORD_TYPES.filter(stateFor),
    applyTo(subject) {
      const state = stateFor(subject.type) ?? '';
      if (subject.care !== 'bulk') {
        takeTimeOfNews(clause, scene);
        const describing = clause
          .all(...STATES)
          .filter(
            (term) =>
              is(term, state as Cue, 'new', 'proposal') || says(clause.before(term), 'from'),
          );
        clause.use(
          ...describing,
          ...clause.all('overdue').filter((term) => is(clause.after(term), 'name')),
        );
      }

      return {
        fields: fieldsOf(subject.type, state),
        words: `to ${sayStatus(state)}`,
        isUnsure: isDoubtful({ clause, target, subject, state }, scene),
      };
    },
  };
};
