import { expect, test } from 'vitest';

import { PHASES_MAX } from '@domain/limits';
import { equalShare } from '@domain/rules/equal-shares';
import { sumOf } from '@domain/rules/sum';

test('any number of phases shares out the whole fee, within a point of each other', () => {
  for (let length = 1; length <= PHASES_MAX; length++) {
    const shares = Array.from({ length }, (_, index) => equalShare(index, length));
    expect(sumOf(shares, Number)).toBe(100);
    expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
  }
});
