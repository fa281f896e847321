import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { parseEnv } from 'node:util';

import { build } from 'esbuild';

import { readFirebaseSettings } from '@/config/firebase-settings';
import { configurePorts } from '@server/config/ports';

import { FUNCTIONS_BUNDLE } from './functions-bundle';
import { unshippableSources } from './unshippable-sources';

const PLATFORMS = ['web', 'ios', 'android'];
const TARGETS = ['functions', ...PLATFORMS];

function refuseAny(problem: string, names: string[]) {
  if (names.length > 0) throw new Error(`${problem}:\n  ${[...new Set(names)].join('\n  ')}`);
}

async function buildFunctions() {
  // Once deployed, a wrong setting would show only as a function that does not start.
  if (existsSync('functions/.env'))
    configurePorts({ ...parseEnv(readFileSync('functions/.env', 'utf8')) });

  const { metafile } = await build({
    ...FUNCTIONS_BUNDLE,
    entryPoints: ['functions/src/index.ts'],
    outfile: 'functions/lib/index.js',
    metafile: true,
  });
  refuseAny(
    'The functions hold development code',
    unshippableSources(Object.keys(metafile.inputs)),
  );

  // The folder deploys alone, while here the root's packages would hide one that it forgot.
  const { dependencies } = JSON.parse(readFileSync('functions/package.json', 'utf8')) as {
    dependencies: object;
  };
  const packages = Object.values(metafile.outputs).flatMap(({ imports }) =>
    imports.map(({ path }) => path.replace(/^((@[^/]+\/)?[^/]+).*/, '$1')),
  );
  refuseAny(
    'functions/package.json lacks',
    packages.filter((name) => !isBuiltin(name) && !(name in dependencies)),
  );
}

function buildApp(platforms: string[]) {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const args = [
    require.resolve('expo/bin/cli'),
    'export',
    ...platforms.map((platform) => `--platform=${platform}`),
    '--source-maps',
    ...bytecode,
  ];
  const { status } = spawnSync(process.execPath, args, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) throw new Error('The app did not build.');

  const maps = readdirSync('dist', { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.map'),
  );
  refuseAny(
    'There is no bundle to check for',
    platforms.filter((platform) => !maps.some((map) => map.includes(`/${platform}/`))),
  );
  for (const map of maps) {
    const { sources } = JSON.parse(readFileSync(`dist/${map}`, 'utf8')) as { sources: string[] };
    refuseAny(`${map} holds development code`, unshippableSources(sources));
    rmSync(`dist/${map}`);
  }
}

function warnOfMissingSettings() {
  if (existsSync('.env')) process.loadEnvFile();
  const { missing } = readFirebaseSettings();
  if (missing.length > 0)
    console.warn(
      `This build lacks ${missing.join(' and ')}, and says so when it opens. See docs/deploying.md.`,
    );
}

async function buildAll(named: string[]) {
  refuseAny(
    `The targets are ${TARGETS.join(', ')}. There is no`,
    named.filter((target) => !TARGETS.includes(target)),
  );
  const targets = named.length > 0 ? named : TARGETS;
  if (targets.includes('functions')) {
    await buildFunctions();
    console.log('Wrote the functions to functions/lib/.');
  }

  const platforms = PLATFORMS.filter((platform) => targets.includes(platform));
  if (platforms.length > 0) {
    buildApp(platforms);
    console.log(`\nWrote the app to dist/, for ${platforms.join(', ')}.`);
    warnOfMissingSettings();
  }
}

buildAll(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
