import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { context } from 'esbuild';

import { type LocalPorts, PROJECT_ID } from '@dev/ports';
import { startChild } from '@dev/stack/child-process';

import { FUNCTIONS_BUNDLE } from '../../scripts/functions-bundle';

export type EmulatorOptions = {
  folder: string;
  host: string;
  ports: LocalPorts;
  keepsData: boolean;
};

function emulatorConfig({ host, ports }: EmulatorOptions) {
  const internal = (port: number) => ({ host: '127.0.0.1', port });
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
      functions: { host, port: ports.functions },
      hub: internal(ports.hub),
      logging: internal(ports.logging),
      eventarc: internal(ports.eventarc),
      tasks: internal(ports.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** A Firebase project in `folder`, with these ports, the real rules and the dev entry of the functions. */
async function layOutProject(options: EmulatorOptions) {
  const { folder } = options;
  await mkdir(join(folder, 'functions'), { recursive: true });
  await writeFile(join(folder, 'firebase.json'), JSON.stringify(emulatorConfig(options)));
  for (const file of ['firestore.rules', 'functions/package.json', 'functions/node_modules']) {
    await rm(join(folder, file), { force: true });
    await symlink(resolve(file), join(folder, file));
  }

  const bundler = await context({
    ...FUNCTIONS_BUNDLE,
    entryPoints: ['dev/functions/index.ts'],
    outfile: join(folder, 'functions/lib/index.js'),
  });
  await bundler.rebuild();
  await bundler.watch();
  return bundler;
}

export async function startEmulators(options: EmulatorOptions) {
  const { folder, keepsData } = options;
  const bundler = await layOutProject(options);
  // The CLI finds its running emulators by a file in the temp folder, so each run gets its own.
  const temp = await mkdtemp(join(tmpdir(), 'lintel-'));

  const child = startChild({
    title: 'The Firebase emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      ...(keepsData ? ['--export-on-exit=data'] : []),
      ...(existsSync(join(folder, 'data')) ? ['--import=data'] : []),
    ],
    cwd: folder,
    env: { TMPDIR: temp },
    logFile: join(folder, 'emulators.log'),
    readyText: /All emulators ready/,
  });

  async function stop() {
    await Promise.all([child.stop(), bundler.dispose()]);
    await rm(temp, { recursive: true, force: true });
  }
  return { ...child, stop };
}

export function functionUrl(ports: LocalPorts, name: string) {
  return `http://127.0.0.1:${ports.functions}/${PROJECT_ID}/us-central1/lintel-${name}`;
}

/** The emulator never fires a schedule by itself. */
export async function runSchedule(ports: LocalPorts, name: 'sweep' | 'daily') {
  const response = await fetch(`${functionUrl(ports, name)}-0`, { method: 'POST' });
  if (!response.ok) throw new Error(`The ${name} function failed with status ${response.status}`);
}
