import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';

import type { LocalPorts } from '@dev/ports';

/** A problem with the machine, told in one sentence and with no stack trace. */
export class SetupProblem extends Error {}

export function exitWith(error: unknown): never {
  console.error(error instanceof SetupProblem ? error.message : error);
  process.exit(1);
}

export function findOnPath(...names: string[]) {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

export function requirePrograms() {
  if (process.versions.node.localeCompare('20.19', 'en', { numeric: true }) < 0) {
    throw new SetupProblem(
      `Lintel needs Node 20.19 or later, and this is ${process.versions.node}.`,
    );
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupProblem(
      'Lintel needs Java 17 or later on the PATH to run the Firestore emulator.',
    );
  }
  if (!findOnPath('firebase')) {
    throw new SetupProblem(
      'Lintel needs the Firebase CLI on the PATH: npm install --global firebase-tools@14',
    );
  }
}

function isFree(port: number, host: string) {
  return new Promise<boolean>((resolve) => {
    const probe = createServer().once('error', () => resolve(false));
    probe.listen(port, host, () => probe.close(() => resolve(true)));
  });
}

export async function findBusyPort(ports: LocalPorts, host: string) {
  for (const port of Object.values(ports)) if (!(await isFree(port, host))) return port;
  return undefined;
}
