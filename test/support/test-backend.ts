import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';

import express from 'express';

import { type LocalPorts, portsFrom } from '@dev/ports';
import { startBackend } from '@dev/stack/backend';
import { connectAdmin, enterLocalEnvironment } from '@dev/stack/local-environment';
import { exitWith, findBusyPort, requirePrograms, SetupProblem } from '@dev/stack/prerequisites';
import { warmFunctions } from '@dev/stack/warm-functions';

const HOST = '127.0.0.1';
const WEB_FOLDER = resolve('local/web');
/** On two cores Metro would take one, and the browser tests would wait for it. */
const BUILD_WORKERS_MAX = 3;

// With LINTEL_TEST_PORT set, `npm run test:serve` keeps a backend there and the suites use it.
const KEPT_BACKEND = 'test-serve';
const KEPT_PORTS = process.env.LINTEL_TEST_PORT
  ? portsFrom(Number(process.env.LINTEL_TEST_PORT))
  : undefined;

/** Whether it succeeded. It ends if this process does. */
export async function runProgram(command: string, args: string[], cwd = '.', env = {}) {
  const child = spawn(command, args, { cwd, stdio: 'inherit', env: { ...process.env, ...env } });
  process.once('exit', () => child.kill());
  const [code] = await once(child, 'exit');
  return code === 0;
}

export const runNode = runProgram.bind(null, process.execPath);

/** Builds the dev entry in production mode. */
export async function buildWebApp(...options: string[]) {
  if (process.env.LINTEL_REUSE_BUILD) return;

  const args = [
    require.resolve('expo/bin/cli'),
    'export',
    '--platform=web',
    `--max-workers=${Math.min(availableParallelism(), BUILD_WORKERS_MAX)}`,
    `--output-dir=${WEB_FOLDER}`,
    ...options,
  ];
  if (!(await runNode(args, 'dev', { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' })))
    throw new SetupProblem('The web app did not build.');
}

export async function serveWebApp(ports: LocalPorts) {
  const server = express()
    .use(express.static(WEB_FOLDER, { dotfiles: 'allow' }))
    .use((_request, response) => response.sendFile('index.html', { root: WEB_FOLDER }))
    .listen(ports.app, HOST);
  await once(server, 'listening');
}

async function findFreePorts() {
  // Below the range that the system hands out to outgoing connections.
  for (let first = 20_000 + 20 * randomInt(500); ; first += 20) {
    if (!(await findBusyPort(portsFrom(first), HOST))) return portsFrom(first);
  }
}

/** Runs `work` against an empty backend of its own, logged in `local/{name}`, and exits by its verdict. */
export function runWithBackend(name: string, work: (ports: LocalPorts) => Promise<boolean>) {
  async function run() {
    if (KEPT_PORTS && name !== KEPT_BACKEND) {
      enterLocalEnvironment(KEPT_PORTS, resolve('local', KEPT_BACKEND, 'media'));
      connectAdmin();
      return work(KEPT_PORTS);
    }

    requirePrograms();
    const folder = resolve('local', name);
    await rm(folder, { recursive: true, force: true });

    const ports = KEPT_PORTS ?? (await findFreePorts());
    const backend = await startBackend({ folder, host: HOST, ports, keepsData: false });
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
    try {
      await backend.ready;
      await warmFunctions(ports);
      return await work(ports);
    } finally {
      await backend.stop();
    }
  }
  run().then((hasPassed) => process.exit(hasPassed ? 0 : 1), exitWith);
}
