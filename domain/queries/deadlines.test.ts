import { expect, test } from 'vitest';

import { agendaOf } from '@domain/queries/agenda';
import {
  findDeadlines,
  findOverdue,
  findUpcoming,
  nextDeadlineOf,
} from '@domain/queries/deadlines';
import { dayIn } from '@domain/rules/dates';
import { periodOf } from '@domain/rules/periods';

const TODAY = '2027-03-31';
const DEADLINES = [
  ['beyond', '2027-04-08', 'barn', 'ana', false],
  ['late', '2027-03-30', 'barn', 'ana', false],
  ['finished', '2027-03-01', 'barn', 'ben', true],
  ['week', '2027-04-07', null, 'ben', false],
  ['today', TODAY, 'loft', 'ben', false],
  ['ticked', TODAY, 'loft', 'ben', true],
].map(([id, dueAt, projectId, ownerId, done]) => ({
  id,
  title: id,
  dueAt,
  projectId,
  ownerId,
  done,
}));

const ids = (records) => records.map(({ id }) => id);

test('a deadline becomes overdue at midnight in the studio, not before', () => {
  const overdueAt = (time) =>
    ids(findOverdue(DEADLINES, dayIn('America/Los_Angeles', Date.parse(time))));
  expect(overdueAt('2027-03-31T23:59:59-07:00')).toEqual(['late']);
  expect(overdueAt('2027-04-01T00:00:00-07:00')).toEqual(['late', 'today']);
});

test('the next 7 days hold what is open from today to this day next week', () => {
  expect(ids(findUpcoming(DEADLINES, TODAY))).toEqual(['today', 'week']);
});

test('deadlines are found by project and person, and tasks by having no project', () => {
  expect(ids(findDeadlines(DEADLINES, { projectId: 'barn', ownerId: 'ana' }))).toEqual([
    'late',
    'beyond',
  ]);
  expect(ids(findDeadlines(DEADLINES, { projectId: null }))).toEqual(['week']);
});

test('a project’s next deadline is its earliest open one', () => {
  expect(nextDeadlineOf(DEADLINES, 'barn').id).toBe('late');
  expect(nextDeadlineOf(DEADLINES, 'other')).toBeUndefined();
});

test.each([
  [
    TODAY,
    null,
    [
      'Overdue',
      'late',
      'Wednesday 31 March',
      'ticked',
      'today',
      'Wednesday 7 April',
      'week',
      'Thursday 8 April',
      'beyond',
    ],
  ],
  ['2027-04-15', null, ['Wednesday 7 April', 'week', 'Thursday 8 April', 'beyond']],
  [TODAY, '2027-03-01', ['Monday 1 March', 'finished']],
])('the agenda of the month of %s, with the day %s chosen', (inMonth, day, lines) => {
  const agenda = agendaOf(DEADLINES, { month: periodOf('month', inMonth), day }, TODAY);
  expect(agenda.flatMap(({ heading, id }) => (heading ? [heading, id] : id))).toEqual(lines);
});
