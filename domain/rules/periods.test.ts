import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '@domain/rules/dates';
import { formatPeriod, monthsOf, PERIOD_UNITS, periodOf } from '@domain/rules/periods';

test('periods cross years and leap days', () => {
  expect(periodOf('month', '2028-03-31', -1)).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(monthsOf(periodOf('quarter', '2027-01-08', -1))).toEqual([
    '2026-10-01',
    '2026-11-01',
    '2026-12-01',
  ]);
  expect(PERIOD_UNITS.map((unit) => formatPeriod(unit, '2027-06-30'))).toEqual([
    'Jun 2027',
    'Q2 2027',
    '2027',
  ]);
});

test('a period holds its day, and begins where the one before ends', () => {
  fc.assert(
    fc.property(fc.constantFrom(...PERIOD_UNITS), fc.nat(36_000), (unit, days) => {
      const day = addDays('2000-01-01', days);
      const { from, to } = periodOf(unit, day);
      return from <= day && day <= to && addDays(periodOf(unit, day, -1).to, 1) === from;
    }),
  );
});
