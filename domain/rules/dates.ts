import { TZDate, tzOffset } from '@date-fns/tz';

/** A calendar day, `YYYY-MM-DD`. It is the same day in every time zone. */
export type Day = string;
export type DayRange = { from: Day; to: Day };

const DAY_MS = 86_400_000;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** What the zone's clocks read, as ISO text. A `TZDate` would look the offset up several times. */
function wallClockIn(timeZone: string, instantMs: number) {
  return new Date(instantMs + tzOffset(timeZone, new Date(instantMs)) * 60_000).toISOString();
}

/** The day that an instant falls on in a time zone. */
export function dayIn(timeZone: string, instantMs: number): Day {
  return wallClockIn(timeZone, instantMs).slice(0, 10);
}

function partsOf(day: Day) {
  return day.split('-').map(Number) as [year: number, month: number, date: number];
}

/** The instant at which a day begins in a time zone. */
export function startOfDayIn(timeZone: string, day: Day) {
  const [year, month, date] = partsOf(day);
  return new TZDate(year, month - 1, date, timeZone).getTime();
}

// `Date.parse` reads a bare day as UTC, where every day has the same length.
export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Monday to Sunday. */
export function weekOf(day: Day): DayRange {
  const from = addDays(day, -((new Date(day).getUTCDay() + 6) % 7));
  return { from, to: addDays(from, 6) };
}

export function isOverdue(item: { dueAt: Day; done: boolean }, today: Day) {
  return !item.done && item.dueAt < today;
}

/** "1 May 2027". */
export function formatDay(day: Day) {
  const [year, month, date] = partsOf(day);
  return `${date} ${MONTHS[month - 1]} ${year}`;
}

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today", "Tomorrow", "1 May", and the year only where it is not this one. */
export function formatNearDay(day: Day, today: Day) {
  return NEAR_DAYS[daysBetween(today, day)] ?? formatDay(day).replace(` ${today.slice(0, 4)}`, '');
}

/** The time for an instant of today, and otherwise its day. */
export function formatMoment(timeZone: string, instantMs: number, today: Day) {
  const day = dayIn(timeZone, instantMs);
  return day === today ? wallClockIn(timeZone, instantMs).slice(11, 16) : formatNearDay(day, today);
}
