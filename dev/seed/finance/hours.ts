import type { Demo, DemoPerson } from '@dev/seed/demo';
import type { Stage } from '@dev/seed/finance/stages';
import { addDays, type Day, weekOf } from '@domain/rules/dates';
import type { TimeEntry } from '@domain/schemas/time-entry';

/** Of a stage's earned fee, about this much goes on each entry, which leaves a fifth as margin. */
const EARNED_PER_ENTRY_MINOR = 360_00;
const RECENT_DAYS = 12;
const PEOPLE: DemoPerson[] = ['tomas', 'priya', 'callum', 'nora'];
const LENGTHS_MINUTES = [240, 180, 330, 90, 420, 150, 270];
const NOTES = [
  ['Measured survey', 'Sketch options', 'Massing model', 'Client workshop'],
  ['Plans and sections', 'Material samples', 'Meeting with the engineer', 'Planning drawings'],
  ['Stair details', 'Door and window schedule', 'Specification', 'Joinery drawings'],
  ['Tender queries', 'Tender report'],
  ['Site visit', 'Shop drawing review', 'Snagging list'],
];

/** What each person has been doing lately, morning and afternoon. It takes the bakery over a stage's fee. */
const ROUTINES = [
  ['nora', 'tanner-row', 4, 150],
  ['nora', 'saltmarsh', 2, 90],
  ['tomas', 'moreau-bakery', 1, 270],
  ['tomas', 'saltmarsh', 2, 120],
  ['priya', 'mill-lane', 1, 330],
  ['callum', 'saltmarsh', 2, 300],
] as const;

function inTurn<T>(choices: readonly T[] | undefined, turn: number) {
  return choices?.[turn % choices.length];
}

function lastWeekday(day: Day) {
  const friday = addDays(weekOf(day).from, 4);
  return day > friday ? friday : day;
}

export function stageHours({ day }: Demo, { project, phase, from, to }: Stage) {
  const count = Math.round(phase.earned / EARNED_PER_ENTRY_MINOR);
  const notes = NOTES[project.phases.findIndex(({ id }) => id === phase.id)];
  return Array.from({ length: count }, (_, turn) => ({
    projectId: project.id,
    phaseId: phase.id,
    day: lastWeekday(day(Math.floor(from + ((to - from) * turn) / count))),
    minutes: inTurn(LENGTHS_MINUTES, turn),
    billable: turn % 9 !== 8,
    note: inTurn(notes, Math.floor(turn / 3)) ?? '',
    ownerId: inTurn(PEOPLE, turn),
  })).filter((entry) => entry.day <= day(-RECENT_DAYS));
}

export function recentHours({ day }: Demo): Partial<TimeEntry>[] {
  const days = Array.from({ length: RECENT_DAYS }, (_, ago) => day(-ago));
  return days
    .filter((worked) => worked === lastWeekday(worked))
    .flatMap((worked, turn) =>
      ROUTINES.map(([ownerId, projectId, phase, minutes], index) => ({
        projectId,
        phaseId: `phase-${phase}`,
        day: worked,
        minutes: minutes + (((turn * 3 + index) % 5) - 2) * 30,
        billable: (turn + index) % 7 !== 3,
        note: inTurn(NOTES[phase], turn + index),
        ownerId,
      })),
    );
}

/** Work beyond the agreed stages, which is billed by the hour. */
export function extraHours({ day }: Demo, daysAgo: number, note: string): Partial<TimeEntry>[] {
  return PEOPLE.map((ownerId, turn) => ({
    projectId: 'tanner-row',
    phaseId: null,
    day: lastWeekday(day(-daysAgo - turn)),
    minutes: 50 + turn * 40,
    billable: true,
    note,
    ownerId,
  }));
}
