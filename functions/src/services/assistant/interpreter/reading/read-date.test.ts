import { expect, test } from 'vitest';

import { readDate } from '@server/services/assistant/interpreter/reading/read-date';
import { tokenize } from '@server/services/assistant/interpreter/reading/tokens';

const TUESDAY = '2026-10-13';

function read(text, timeZone = 'Europe/Dublin') {
  return readDate(
    tokenize(text).map(({ word }) => word),
    { today: TUESDAY, studio: { timeZone } },
  );
}

test.each([
  ['day after tomorrow', '2026-10-15'],
  ['Friday', '2026-10-16'],
  ['Tuesday', '2026-10-20'],
  ['next Friday', '2026-10-23'],
  ['a week on Friday', '2026-10-23'],
  ['in a fortnight', '2026-10-27'],
  ['in four months', '2027-02-13'],
  ['end of the week', '2026-10-16'],
  ['end of February', '2027-02-28'],
  ['the 2nd', '2026-11-02'],
  ['the third of November', '2026-11-03'],
  ['1 October', '2026-10-01'],
  ['1 June', '2027-06-01'],
  ['Feb 29, 2028', '2028-02-29'],
])('"%s" is due on %s', (text, day) => {
  expect(read(text).when).toMatchObject({ isDay: true, ahead: { to: day } });
});

test.each([
  ['last week', '2026-10-05', '2026-10-11'],
  ['the last 30 days', '2026-09-13', '2026-10-13'],
  ['Friday', '2026-10-09', '2026-10-09'],
  ['February', '2026-02-01', '2026-02-28'],
  ['last quarter', '2026-07-01', '2026-09-30'],
])('what happened "%s" was from %s to %s', (text, from, to) => {
  expect(read(text).when.behind).toEqual({ from, to });
});

test('a numeric date is read in the order of the studio’s country', () => {
  expect(read('11/12').when.ahead.to).toBe('2026-12-11');
  expect(read('11/12', 'America/Chicago').when.ahead.to).toBe('2026-11-12');
});

test.each(['31 November', '30/02', '2026-13-01'])('"%s" is no day', (text) => {
  expect(read(text).cues).toEqual(['badDate']);
});
