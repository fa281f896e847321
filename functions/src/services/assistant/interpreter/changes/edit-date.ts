import { daysBetween, formatDay } from '@domain/rules/dates';
import { countOf } from '@domain/rules/words';
import {
  type Applied,
  type EditReader,
  takeFormer,
} from '@server/services/assistant/interpreter/changes/edit';
import type { Clause } from '@server/services/assistant/interpreter/clause';
import { say } from '@server/services/assistant/interpreter/meaning';
import { addSpan, onDayOfMonth } from '@server/services/assistant/interpreter/reading/calendar';
import { headOf } from '@server/services/assistant/interpreter/reading/mood';
import {
  is,
  says,
  type TimeSpan,
  type When,
} from '@server/services/assistant/interpreter/reading/term';
import type { Scene } from '@server/services/assistant/interpreter/scene';
import { STATES } from '@server/services/assistant/interpreter/slots/states';

function currentDate({ deadlines, deals, today }: Scene, [id]: string[]) {
  const deadline = deadlines.find((one) => one.id === id);
  return deadline?.dueAt ?? deals.find((one) => one.id === id)?.expectedClose ?? today;
}

export function toDay({ ahead, isDay, dayOfMonth }: When, current: string) {
  if (!isDay) return say('Which day should it be? Say it again with the day.');
  // "Move it to the 27th" keeps a date of a later month in that month.
  const inOwnMonth = dayOfMonth ? onDayOfMonth(current, dayOfMonth) : undefined;
  const date = inOwnMonth && inOwnMonth > ahead.to ? inOwnMonth : ahead.to;
  return { fields: { date }, words: `to ${formatDay(date)}` };
}

function bySpan(clause: Clause, { count, unit }: TimeSpan, current: string): Applied {
  const has = (cue: 'earlier' | 'later' | 'forward') => clause.terms.some((term) => is(term, cue));
  const shiftDays = daysBetween(
    current,
    addSpan(current, { count: has('earlier') ? -count : count, unit }),
  );
  return {
    shiftDays,
    words: `to ${countOf(Math.abs(shiftDays), 'day')} ${shiftDays < 0 ? 'earlier' : 'later'}`,
    // People disagree on which way "move it forward" goes.
    isUnsure: has('earlier') ? has('later') : has('forward'),
  };
}

export const readDateEdit: EditReader = (clause, scene) => {
  takeFormer(clause, 'when');
  const term = clause.all('when').at(-1) ?? clause.find('span');
  const isNow = clause.terms.some((other) => says(other, 'now'));
  const isPushed = is(clause.verb, 'shift') || clause.has('moved');
  const lead = term && clause.before(term, 'article');
  const isGoal =
    says(lead, 'to', 'until', 'till') ||
    (is(lead, 'colon') && isPushed) ||
    (says(lead, 'for') && (isPushed || says(clause.verb, 'set')));
  // "I have it due on Friday" tells what somebody believes.
  const isHeld = clause.all('have').some((have) => is(clause.after(have, 'article'), 'name', 'it'));
  const isSaidDue =
    (clause.has('due') && !isHeld) || (clause.has('be') && (isNow || clause.has('deadlines')));
  const isMadeSo = says(clause.verb, 'make') && is(lead, 'it', 'name');
  // "Tender pack to Friday" leaves out only its verb.
  const isTerse =
    /\W/.test(lead?.text ?? '') ||
    (says(lead, 'to') && is(headOf(clause.terms), 'name') && !clause.has('be', 'have', 'particle'));
  const isMove = term?.span
    ? isPushed || says(clause.verb, 'add')
    : isSaidDue || isMadeSo || (isGoal && (isPushed || isTerse || clause.mood === 'order'));
  if (
    !term ||
    !isMove ||
    (clause.terms.some((other) => is(other, ...STATES)) && !clause.has('due', 'all'))
  )
    return undefined;
  // In "mark all tasks due today as done" the date picks the records.
  if (
    clause.has('all', 'plural') &&
    term.when &&
    !says(clause.before(term, 'article'), 'to', 'until')
  )
    return undefined;

  clause.use(term, ...clause.all('bound').filter((bound) => says(bound, 'until', 'till')));
  clause.takeAll('moved', 'earlier', 'later', 'forward', 'clockTime');
  return {
    types: ['deadlines', 'deals'],
    applyTo({ ids }) {
      clause.takeAll('due', 'new');
      const current = currentDate(scene, ids);
      return term.span ? bySpan(clause, term.span, current) : toDay(term.when as When, current);
    },
  };
};
