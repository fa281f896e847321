import { addDays, type Day, type DayRange, daysBetween, weekOf } from '@domain/rules/dates';

export const WEEKDAYS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

const monthNames = new Intl.DateTimeFormat('en', { month: 'long', timeZone: 'UTC' });

export function dateInMonth(day: Day) {
  return Number(day.slice(8));
}

/** The whole weeks, Monday to Sunday, that hold a range. */
export function weeksOf({ from, to }: DayRange) {
  const weeks: Day[][] = [];
  for (let monday = weekOf(from).from; monday <= to; monday = addDays(monday, 7))
    weeks.push(WEEKDAYS.map((_name, index) => addDays(monday, index)));
  return weeks;
}

/** "September 2027". */
export function formatMonthHeading(day: Day) {
  return `${monthNames.format(new Date(day))} ${day.slice(0, 4)}`;
}

/** "Saturday 1 May", and the year only where it is not this one. */
export function formatDayHeading(day: Day, today: Day) {
  const weekday = WEEKDAYS[daysBetween(weekOf(day).from, day)];
  return `${weekday} ${dateInMonth(day)} ${formatMonthHeading(day)}`.replace(
    ` ${today.slice(0, 4)}`,
    '',
  );
}
