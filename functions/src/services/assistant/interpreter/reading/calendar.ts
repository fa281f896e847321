import { TZDate } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';

import { addDays, type Day, dayIn, type DayRange, weekOf } from '@domain/rules/dates';
import { PERIOD_UNITS, periodOf } from '@domain/rules/periods';
import type { TimeSpan } from '@server/services/assistant/interpreter/reading/term';

const DAYS_IN: Record<string, number> = { day: 1, week: 7, fortnight: 14 };
const MONTHS_IN: Record<string, number> = { month: 1, quarter: 3, year: 12 };

export function addSpan(day: Day, { count, unit }: TimeSpan): Day {
  const months = MONTHS_IN[unit];
  if (!months) return addDays(day, count * (DAYS_IN[unit] ?? 1));
  return dayIn('UTC', addMonths(new TZDate(Date.parse(day), 'UTC'), count * months).getTime());
}

/** The week, month, quarter or year that a day lies in. */
export function periodAround(day: Day, unit: string): DayRange {
  const known = PERIOD_UNITS.find((name) => name === unit);
  return known ? periodOf(known, day) : weekOf(day);
}

/** That day of the month which `day` lies in, if the month has one. */
export function onDayOfMonth(day: Day, dayOfMonth: number) {
  const { from, to } = periodOf('month', day);
  const found = addDays(from, dayOfMonth - 1);
  return found >= from && found <= to ? found : undefined;
}
