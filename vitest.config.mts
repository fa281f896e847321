import { resolve } from 'node:path';

import { defineConfig } from 'vitest/config';

import tsconfig from './tsconfig.json';

const alias = Object.fromEntries(
  Object.entries(tsconfig.compilerOptions.paths).map(([name, [folder]]) => [
    name.replace('/*', ''),
    resolve(folder.replace('/*', '')),
  ]),
);

const project = (name: string, include: string[]) => ({
  extends: true as const,
  test: { name, include },
});

export default defineConfig({
  resolve: { alias },
  test: {
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 30_000 } },
    maxWorkers: 2,
    // Loading the server afresh for each file would take a third of the time.
    isolate: false,
    unstubEnvs: true,
    silent: 'passed-only',
    setupFiles: ['test/support/seed-properties.ts'],
    projects: [
      project('unit', ['{domain,functions/src,dev/stand-ins,scripts}/**/*.test.ts']),
      project('rules', ['test/rules/**/*.test.ts']),
      project('functions', ['test/functions/**/*.test.ts']),
    ],
  },
});
