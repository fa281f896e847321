import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatDuration, parseDuration } from '@domain/rules/duration';

test.each(['1:30', '1.5', '1,5', '90m', ' 90 Minutes ', '1.5h', '1h30', '1 hour and 30 mins'])(
  '%j is 90 minutes',
  (text) => expect(parseDuration(text)).toBe(90),
);

test.each(['', 'soon', '1:75', '1:3', '-1', '1e3', '1.5m', '1h 90m', '1.2.3', '9'.repeat(400)])(
  '%j is no duration',
  (text) => expect(parseDuration(text)).toBeNull(),
);

test('whatever is shown reads back as the same minutes', () => {
  expect(formatDuration(50)).toBe('0:50');
  fc.assert(
    fc.property(fc.nat(1_000_000), (minutes) => parseDuration(formatDuration(minutes)) === minutes),
  );
});
