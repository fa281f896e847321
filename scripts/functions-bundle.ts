import type { BuildOptions } from 'esbuild';

/** Lintel's own code in one file. Packages stay outside, so that heavy ones load only when used. */
export const FUNCTIONS_BUNDLE = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  tsconfig: 'tsconfig.json',
  logLevel: 'warning',
} satisfies BuildOptions;
