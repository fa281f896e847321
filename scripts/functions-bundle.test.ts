import { execFileSync } from 'node:child_process';

import { build } from 'esbuild';
import { expect, test } from 'vitest';

import { dependencies } from '../functions/package.json';
import { FUNCTIONS_BUNDLE } from './functions-bundle';

test('a cold function loads no image, video, PDF, mail or model library', async () => {
  const { outputFiles } = await build({
    ...FUNCTIONS_BUNDLE,
    entryPoints: ['functions/src/index.ts'],
    write: false,
  });
  const loaded = execFileSync(process.execPath, {
    cwd: 'functions',
    input: `${outputFiles[0].text}\nconsole.log(Object.keys(require.cache).join());`,
    encoding: 'utf8',
  });

  expect(
    Object.keys(dependencies).filter((name) => loaded.includes(`node_modules/${name}/`)),
  ).toEqual([
    '@date-fns/tz',
    'big.js',
    'fast-deep-equal',
    'firebase-admin',
    'firebase-functions',
    'lru-cache',
    'papaparse',
    'zod',
  ]);
});
