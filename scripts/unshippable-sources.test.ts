import { expect, test } from 'vitest';

import { unshippableSources } from './unshippable-sources';

test("finds the project's development code, but not a library's folder of the same name", () => {
  const ours = ['/dev/logins.ts', 'test/support/studio.ts', `${process.cwd()}/dev/ports.ts`];
  expect(
    unshippableSources([
      ...ours,
      '/src/services/device/storage.ts',
      '/node_modules/expo/dev/tools.js',
    ]),
  ).toEqual(ours);
});
