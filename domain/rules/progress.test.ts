import fc from 'fast-check';
import { expect, test } from 'vitest';

import { currentPhase, projectProgress, totalShare } from '@domain/rules/progress';
import { templatePhases } from '@domain/rules/project-templates';

const at = (percents) => percents.map((percent) => ({ percent }));

test.each([
  [[100, 50], 75],
  [[100, 0, 0], 33],
  [[100, 100, 0], 67],
  [[1, 0], 1],
  [[], 0],
])('phases at %j make %i per cent', (percents, progress) => {
  expect(projectProgress(at(percents))).toBe(progress);
});

test('progress is a whole number between the least and the most advanced phase', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(100), { minLength: 1, maxLength: 12 }), (percents) => {
      const progress = projectProgress(at(percents));
      return (
        Number.isInteger(progress) &&
        progress >= Math.min(...percents) &&
        progress <= Math.max(...percents)
      );
    }),
  );
});

test('the current phase is the first unfinished one', () => {
  expect(currentPhase(at([100, 40, 70]))).toEqual({ percent: 40 });
  expect(currentPhase(at([100]))).toBeUndefined();
});

test('shares add up without binary rounding', () => {
  expect(totalShare([0.2, 83.9, 15.9].map((share) => ({ share })))).toBe(100);
});

test.each([
  ['riba', [0, 0, 0, 0, 0, 0, 0, 0]],
  ['aia', [15, 20, 40, 5, 20]],
  ['hoaiBuildings', [2, 7, 15, 3, 25, 10, 4, 32, 2]],
  ['hoaiInteriors', [2, 7, 15, 2, 30, 7, 3, 32, 2]],
  ['interior', [0, 0, 0, 0, 0, 0]],
  ['blank', []],
])('the template %s shares the fee as %j', (name, shares) => {
  expect(templatePhases(name).map(({ share }) => share)).toEqual(shares);
});
