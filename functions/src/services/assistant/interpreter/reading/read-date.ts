import { en } from 'chrono-node';

import { addDays, type Day, dayIn, type DayRange, daysBetween, weekOf } from '@domain/rules/dates';
import {
  addSpan,
  onDayOfMonth,
  periodAround,
} from '@server/services/assistant/interpreter/reading/calendar';
import { COUNT, toCount, UNIT } from '@server/services/assistant/interpreter/reading/read-quantity';
import {
  form,
  type Found,
  matchForms,
  type When,
} from '@server/services/assistant/interpreter/reading/term';

type Calendar = { today: Day; studio: { timeZone: string } };
type Reader = (groups: string[], today: Day, timeZone: string) => When | undefined;

/** A date with no year that is further past than this means next year's. */
const RECENT_DAYS = 45;
const MONTH_FIRST_ZONES =
  /^(America\/(New_York|Chicago|Denver|Los_Angeles|Phoenix|Anchorage|Detroit|Boise|Indiana)|US\/|Pacific\/Honolulu)/;

const MONTH = `(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`;
const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
const WEEKDAY = `(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|weds?|thur?s?|fri)`;
const PART_OF_DAY = '(?: (?:morning|afternoon|evening|night|lunchtime))?';
const NTH = String.raw`\d\d?(?:st|nd|rd|th)?`;
const SPELT_NTH = '(?:first|second|third|[a-z]{3,9}th)';
const YEAR = String.raw`(?:(?: ,)? 20\d\d)?`;
const STEPS: Record<string, number> = { next: 1, last: -1, previous: -1 };

export const DATE_WORDS =
  `today tomorrow yesterday monday tuesday wednesday thursday friday saturday
  sunday january february march april august september october november december week weeks month
  months days year quarter fortnight minutes percent within couple`.split(/\s+/);

const during = (range: DayRange): When => ({ ahead: range, behind: range, isDay: false });
const upTo = (to: Day, today: Day): When => ({ ...during({ from: today, to }), isDay: true });

export function on(ahead: Day, behind = ahead): When {
  return { ahead: { from: ahead, to: ahead }, behind: { from: behind, to: behind }, isDay: true };
}

function stepped(today: Day, which = '', unit = '') {
  return periodAround(addSpan(today, { count: STEPS[which] ?? 0, unit }), unit);
}

function weekday(today: Day, name = '', which?: string) {
  const inWeek = addDays(weekOf(today).from, WEEKDAYS.indexOf(name.slice(0, 3)));
  const coming = addDays(inWeek, inWeek < today || (inWeek === today && !which) ? 7 : 0);
  if (which === 'next') return on(addDays(inWeek, 7));
  if (which === 'last') return on(addDays(inWeek, inWeek < today ? 0 : -7));
  return on(coming, addDays(inWeek, inWeek > today ? -7 : 0));
}

function calendarDay(text: string, today: Day, timeZone = '') {
  const parser = /[a-z]/.test(text) || MONTH_FIRST_ZONES.test(timeZone) ? en.casual : en.GB;
  const [result] = parser.parse(text, { instant: new Date(`${today}T12:00Z`), timezone: 0 });
  // The parser would turn a thirteenth month into a day.
  if (!result?.start.isCertain('day') || /^\d{4}-(1[3-9]|[2-9])/.test(text)) return undefined;

  const nearest = dayIn('UTC', result.date().getTime());
  if (result.start.isCertain('year')) return on(nearest);
  const away = daysBetween(today, nearest);
  const inYear = (count: number) => addSpan(nearest, { count, unit: 'year' });
  return on(inYear(away < -RECENT_DAYS ? 1 : 0), inYear(away > RECENT_DAYS ? -1 : 0));
}

function wholeMonth(text: string, today: Day): When | undefined {
  const middle = calendarDay(`15 ${text}`, today);
  const around = ({ from }: DayRange) => periodAround(from, 'month');
  return middle && { ahead: around(middle.ahead), behind: around(middle.behind), isDay: false };
}

const spanOf = (count: string | undefined, unit = '', sign = 1) => ({
  count: sign * toCount(count),
  unit,
});
const BARE_MONTH = form(`${MONTH}${YEAR}`);

const FORMS: [RegExp, Reader][] = [
  [
    form('(?:earlier )?todays?|tonight|this (?:morning|afternoon|evening)|eod|end of (?:the )?day'),
    (_groups, today) => on(today),
  ],
  [
    form(`(day after )?(?:tomm?orr?ow|tmrw?)${PART_OF_DAY}`),
    ([, after], today) => on(addDays(today, after ? 2 : 1)),
  ],
  [
    form(`(day before )?yesterday${PART_OF_DAY}|last night`),
    ([, before], today) => on(addDays(today, before ? -2 : -1)),
  ],
  [
    form(
      `(?:(this|next|last) )?(?:coming )?(${WEEKDAY})${PART_OF_DAY}(?: (?:of )?(this|next) week)?`,
    ),
    ([, which, name, week], today) => weekday(today, name, week ?? which),
  ],
  [
    form(`(${COUNT}) weeks? (?:on|from) (${WEEKDAY})|(${WEEKDAY}) week`),
    ([, count, a, name = a], today) =>
      on(addSpan(weekday(today, name).ahead.to, spanOf(count, 'week'))),
  ],
  [
    form(
      `(?:${WEEKDAY} (?:, )?)?((?:the )?(?:${NTH} (?:of )?|${SPELT_NTH} of )${MONTH}${YEAR}|${MONTH} (?:the )?${NTH}${YEAR}` +
        String.raw`|\d{4}-\d\d-\d\d|\d\d?/\d\d?(?:/\d{2,4})?|\d\d?[.-]\d\d?[.-]\d{4})`,
    ),
    ([, text = ''], today, timeZone) => calendarDay(text.replace(/the |, /g, ''), today, timeZone),
  ],
  [
    form(String.raw`(?:${WEEKDAY} (?:the )?|the )(\d\d?)(?:st|nd|rd|th)(?: of (this|next) month)?`),
    ([, digits, which], today) => {
      const dayOfMonth = Number(digits);
      const step = Math.sign(Number(today.slice(8)) - dayOfMonth);
      const inMonth = (name = 'this') =>
        onDayOfMonth(stepped(today, name, 'month').from, dayOfMonth);
      const ahead = inMonth(which ?? (step > 0 ? 'next' : 'this'));
      const when = ahead ? on(ahead, inMonth(which ?? (step < 0 ? 'last' : 'this'))) : undefined;
      return when && !which ? { ...when, dayOfMonth } : when;
    },
  ],
  [
    form(
      `in (${COUNT}) (${UNIT})s?(?: 's| ')?(?: time)?|(${COUNT}) (${UNIT})s? (?:from now|from today|today)`,
    ),
    ([, a, b, count = a, unit = b], today) => upTo(addSpan(today, spanOf(count, unit)), today),
  ],
  [
    form(`(${COUNT}) (${UNIT})s? ago`),
    ([, count, unit], today) => on(addSpan(today, spanOf(count, unit, -1))),
  ],
  [
    form(
      '(this|current|next|last|previous|rest of (?:the|this)|for the) (week|month|quarter|year)s?',
    ),
    ([, which, unit], today) => during(stepped(today, which, unit)),
  ],
  [
    form(
      `(?:(?:the )?(?:next|coming|upcoming)|within) (?:(${COUNT}|the) )?(${UNIT})s?|(${UNIT}) ahead`,
    ),
    ([, count, a, unit = a], today) =>
      during({ from: today, to: addSpan(today, spanOf(count, unit)) }),
  ],
  [
    form(`(?:the )?(?:last|past|previous) (?:(${COUNT}) )?(${UNIT})s?`),
    ([, count, unit], today) =>
      during({ from: addSpan(today, spanOf(count, unit, -1)), to: today }),
  ],
  [
    form('(month|quarter|year) to date|ytd|my (week)'),
    ([, a = 'year', unit = a], today) => during(periodAround(today, unit)),
  ],
  [
    form('end of (?:(the|this|next) )?(week|month|quarter|year)|(month) end'),
    ([, which, a, unit = a], today) => {
      const { to } = stepped(today, which, unit);
      const friday = addDays(to, -2);
      return upTo(unit === 'week' && friday >= today ? friday : to, today);
    },
  ],
  [
    form(`(?:end|last day) of (${MONTH}${YEAR})`),
    ([, month = ''], today) => upTo(wholeMonth(month, today)?.ahead.to ?? today, today),
  ],
  [
    form(String.raw`q([1-4])(?: (20\d\d))?|(?:in|during) (20\d\d)`),
    ([, quarter, a, year = a], today) => {
      const start = `${year ?? today.slice(0, 4)}-01-01`;
      const day = addSpan(start, { count: Number(quarter ?? 1) - 1, unit: 'quarter' });
      return during(periodAround(day, quarter ? 'quarter' : 'year'));
    },
  ],
  [
    form('(week|month) (?:(after next)|before last)'),
    ([, unit = '', isAhead], today) =>
      during(periodAround(addSpan(today, { count: isAhead ? 2 : -2, unit }), unit)),
  ],
  [
    form('(?:(next)|this|the) weekend'),
    ([, which], today) => {
      const { to } = stepped(today, which, 'week');
      return during({ from: addDays(to, -1), to });
    },
  ],
  [BARE_MONTH, ([text = ''], today) => wholeMonth(text, today)],
];

/** A day or a period at the start of the words. One that the calendar lacks is a `badDate`. */
export function readDate(words: string[], { today, studio }: Calendar): Found | undefined {
  const found = matchForms(words, FORMS);
  if (!found) return undefined;

  const { match, read, length } = found;
  const when = read(match, today, studio.timeZone);
  if (!when) return { cues: ['badDate'], length };
  return {
    cues: length === 1 && BARE_MONTH.test(`${match[0]} `) ? ['when', 'month'] : ['when'],
    when,
    length,
  };
}
