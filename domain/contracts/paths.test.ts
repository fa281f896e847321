import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isOwnMediaPath, mediaPath } from '@domain/contracts/paths';

test("any file name gives a path under its writer's prefix and nobody else's", () => {
  const name = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom('.', '/', 'a', '\\', ' ') }),
  );
  fc.assert(
    fc.property(name, (fileName) => {
      const path = mediaPath('studio', 'me', 'r1', fileName);
      expect([isOwnMediaPath(path, 'studio', 'me'), isOwnMediaPath(path, 'studio', 'm')]).toEqual([
        true,
        false,
      ]);
    }),
  );
});

test.each([
  'studios/s/me/../you/a.pdf',
  'studios/s/me/r1/',
  'studios/s/me/r1/..',
  'studios/s/me/a.pdf',
])('refuses %s', (path) => {
  expect(isOwnMediaPath(path, 's', 'me')).toBe(false);
});
