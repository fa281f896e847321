import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  dayIn,
  daysBetween,
  formatMoment,
  formatNearDay,
  startOfDayIn,
  weekOf,
} from '@domain/rules/dates';

const anyDay = fc.integer({ min: 0, max: 3000 }).map((offset) => addDays('2024-01-01', offset));
const anyZone = fc.constantFrom(
  'Europe/London',
  'America/Santiago',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Asia/Kathmandu',
);

test('a day begins exactly where the one before it ends, in every zone', () => {
  fc.assert(
    fc.property(anyZone, anyDay, (zone, day) => {
      const startMs = startOfDayIn(zone, day);
      expect([dayIn(zone, startMs - 1), dayIn(zone, startMs)]).toEqual([addDays(day, -1), day]);
    }),
  );
});

test('a week runs from Monday to Sunday and holds its day', () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      const { from, to } = weekOf(day);
      expect([new Date(from).getUTCDay(), daysBetween(from, to), from <= day && day <= to]).toEqual(
        [1, 6, true],
      );
    }),
  );
});

test('near days are named, and the year shows only where it differs', () => {
  const days = ['2026-12-31', '2027-01-01', '2027-01-02', '2027-05-01', '2026-05-01'];
  expect(days.map((day) => formatNearDay(day, '2027-01-01'))).toEqual([
    'Yesterday',
    'Today',
    'Tomorrow',
    '1 May',
    '1 May 2026',
  ]);
});

test("a moment of today shows the studio's time", () => {
  expect(formatMoment('Asia/Tokyo', Date.parse('2027-03-09T16:05Z'), '2027-03-10')).toBe('01:05');
});
