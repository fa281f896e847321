import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { formatDayHeading, weeksOf } from '@domain/rules/calendar';
import { addDays, formatDay } from '@domain/rules/dates';
import { describeDue } from '@domain/rules/deadline-words';
import { periodOf } from '@domain/rules/periods';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['America/New_York', 240],
  ['Pacific/Honolulu', 600],
  ['Pacific/Auckland', -720],
])('a deadline on 1 May is on 1 May for a device in %s', (zone, offsetMinutes) => {
  vi.stubEnv('TZ', zone);
  const dueAt = '2027-05-01';
  expect(new Date(dueAt).getTimezoneOffset()).toBe(offsetMinutes);

  expect(formatDay(dueAt)).toBe('1 May 2027');
  expect(describeDue({ dueAt, done: false }, '2027-04-01')).toBe('1 May');
  expect(formatDayHeading(dueAt, '2027-04-01')).toBe('Saturday 1 May');
  expect(formatDayHeading(dueAt, '2026-12-01')).toBe('Saturday 1 May 2027');
  expect(weeksOf(periodOf('month', dueAt))[0][5]).toBe(dueAt);
});

test('a month is drawn as the fewest whole weeks that hold it, from a Monday', () => {
  fc.assert(
    fc.property(fc.nat(20_000), (offset) => {
      const month = periodOf('month', addDays('2000-01-01', offset));
      const weeks = weeksOf(month);
      const days = weeks.flat();

      expect(new Date(days[0]).getUTCDay()).toBe(1);
      expect(days).toEqual(days.map((_day, index) => addDays(days[0], index)));
      expect(weeks[0]).toContain(month.from);
      expect(weeks.at(-1)).toContain(month.to);
    }),
  );
});
