import { de, en, es, fr, it } from 'chrono-node';

import { addDays, type Day } from '@domain/rules/dates';
import { dayField } from '@domain/schemas/fields';
import { DAY_ORDERS, type DayOrder, type ImportPreview } from '@domain/schemas/import';

const YEAR_FIRST = /^(\d{4})[-./](\d\d?)[-./](\d\d?)(?![^\sT,])/;
const YEAR_LAST = /^(\d\d?)[-./] ?(\d\d?)[-./] ?(\d{4}|\d\d)(?![^\s,])/;
/** A spreadsheet's count of days, which a date becomes when its cell loses its format. */
const SERIAL = /^[345]\d{4}$/;
const SERIAL_DAY_ZERO = '1899-12-30';
const DATE_MAX_CHARS = 60;
const FIRST_YEAR = 1900;

type Part = string | number | null | undefined;

function toDay(year: Part, month: Part, date: Part): Day | null {
  const day = [year, month, date].map((part) => String(part).padStart(2, '0')).join('-');
  return Number(year) >= FIRST_YEAR && dayField.safeParse(day).success ? day : null;
}

function readWordedDay(text: string) {
  for (const language of [en, de, es, fr, it]) {
    const { start, text: found = '' } =
      language.strict.parse(text.slice(0, DATE_MAX_CHARS))[0] ?? {};
    // With no month's name, the parser would guess the order.
    if (/\p{L}{3}/u.test(found) && start?.isCertain('year') && start.isCertain('day'))
      return toDay(start.get('year'), start.get('month'), start.get('day'));
  }
  return null;
}

/** The day as it is written, whatever time follows it. Null for anything but a whole date. */
export function readDay(text: string, order: DayOrder) {
  if (SERIAL.test(text)) return addDays(SERIAL_DAY_ZERO, Number(text));

  // A weekday may come first.
  const digits = text.replace(/^\p{L}+[.,]* /u, '');
  const iso = YEAR_FIRST.exec(digits);
  if (iso) return toDay(iso[1], iso[2], iso[3]);

  const [, first, second, year] = YEAR_LAST.exec(digits) ?? [];
  if (!year) return readWordedDay(text);
  const [date, month] = order === 'dayFirst' ? [first, second] : [second, first];
  return toDay(year.padStart(4, '20'), month, date);
}

/** The order that a file's dates prove, as 14/3/2027 does. With no proof, a date to ask about. */
export function findDayOrder(texts: string[]): {
  order?: DayOrder;
  ambiguousDay: ImportPreview['ambiguousDay'];
} {
  const readings = [...new Set(texts)].map((text) => ({
    text,
    dayFirst: readDay(text, 'dayFirst') ?? '',
    monthFirst: readDay(text, 'monthFirst') ?? '',
  }));
  const differing = readings.filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  const fitting = DAY_ORDERS.filter((order) => differing.every((reading) => reading[order]));
  if (fitting.length === 1) return { order: fitting[0], ambiguousDay: null };
  return {
    ambiguousDay: differing.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst) ?? null,
  };
}
