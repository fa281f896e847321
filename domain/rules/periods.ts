import { addDays, type Day, type DayRange, formatDay } from '@domain/rules/dates';

export const PERIOD_UNITS = ['month', 'quarter', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

const MONTHS_IN: Record<PeriodUnit, number> = { month: 1, quarter: 3, year: 12 };

/** Months since January of year 0. */
function monthNumber(day: Day) {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
}

function firstDayOf(month: number): Day {
  const year = String(Math.floor(month / 12)).padStart(4, '0');
  return `${year}-${String((month % 12) + 1).padStart(2, '0')}-01`;
}

/** The calendar month, quarter or year that holds a day. An `offset` of -1 gives the one before. */
export function periodOf(unit: PeriodUnit, day: Day, offset = 0): DayRange {
  const length = MONTHS_IN[unit];
  const first = (Math.floor(monthNumber(day) / length) + offset) * length;
  return { from: firstDayOf(first), to: addDays(firstDayOf(first + length), -1) };
}

/** The first day of each month that a range touches. */
export function monthsOf({ from, to }: DayRange): Day[] {
  const first = monthNumber(from);
  return Array.from({ length: monthNumber(to) - first + 1 }, (_, index) =>
    firstDayOf(first + index),
  );
}

/** "May 2027", "Q2 2027" or "2027". */
export function formatPeriod(unit: PeriodUnit, day: Day) {
  const year = day.slice(0, 4);
  if (unit === 'year') return year;
  if (unit === 'quarter') return `Q${Math.floor((monthNumber(day) % 12) / 3) + 1} ${year}`;
  return formatDay(day).replace(/^\d+ /, '');
}
