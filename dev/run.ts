import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { DEMO_LOGINS } from '@dev/logins';
import { DEFAULT_APP_PORT, portsFrom } from '@dev/ports';
import { isSeeded, seedDemo } from '@dev/seed/seed-demo';
import { startBackend } from '@dev/stack/backend';
import { startChild } from '@dev/stack/child-process';
import { runSchedule } from '@dev/stack/emulators';
import { exitWith, findBusyPort, requirePrograms, SetupProblem } from '@dev/stack/prerequisites';
import { warmFunctions } from '@dev/stack/warm-functions';

const SCHEDULES_MS = [
  ['sweep', 60_000],
  ['daily', 3_600_000],
] as const;

const { values: flags } = parseArgs({
  options: { lan: { type: 'boolean' }, reset: { type: 'boolean' }, port: { type: 'string' } },
});
const ports = portsFrom(Number(flags.port ?? DEFAULT_APP_PORT));
const host = flags.lan ? '0.0.0.0' : '127.0.0.1';
const folder = resolve('local/dev');
const running: { stop(): Promise<void> }[] = [];

function startExpo() {
  return startChild({
    title: 'Expo',
    command: process.execPath,
    args: [
      require.resolve('expo/bin/cli'),
      'start',
      `--port=${ports.app}`,
      flags.lan ? '--lan' : '--localhost',
    ],
    cwd: resolve('dev'),
    // Or the screens after Home would be bundled only when the first of them is opened.
    env: { EXPO_NO_METRO_LAZY: '1' },
    logFile: join(folder, 'expo.log'),
    readyText: /Waiting on/,
  });
}

/** Asks for the web bundle, so that it is built by the time its address is printed. */
async function bundleWebApp() {
  const origin = `http://localhost:${ports.app}`;
  const page = await (await fetch(origin)).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  await (await fetch(new URL(script ?? '/', origin))).arrayBuffer();
}

function printWelcome() {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((link) => link?.family === 'IPv4' && !link.internal)?.address;
  const lines = [
    `App     http://localhost:${ports.app}`,
    ...(flags.lan && lanAddress ? [`Phone   exp://${lanAddress}:${ports.app}`] : []),
    `Mail    http://localhost:${ports.inbox}`,
    `Owner   ${DEMO_LOGINS.owner.email}  ${DEMO_LOGINS.owner.password}`,
    `Member  ${DEMO_LOGINS.member.email}  ${DEMO_LOGINS.member.password}`,
  ];
  console.log(
    `\nLintel is running.\n\n  ${lines.join('\n  ')}\n\nLogs are in local/dev. Ctrl-C stops everything and keeps your data.`,
  );
}

async function run() {
  requirePrograms();
  if (!(ports.app > 0 && ports.tasks < 65_536))
    throw new SetupProblem('--port takes a port number, such as 9200.');
  const busyPort = await findBusyPort(ports, host);
  if (busyPort)
    throw new SetupProblem(
      `Port ${busyPort} is in use: free it, or run npm run dev -- --port ${ports.app + 100}`,
    );
  if (flags.reset) await rm(folder, { recursive: true, force: true });

  console.log('Starting the emulators and bundling the app. The first run takes a few minutes.');
  const backend = await startBackend({ folder, host, ports, keepsData: true });
  const expo = startExpo();
  running.push(backend, expo);

  async function prepareBackend() {
    if (!(await isSeeded())) await seedDemo();
    await warmFunctions(ports);
    for (const [name, everyMs] of SCHEDULES_MS) {
      const tick = () =>
        runSchedule(ports, name).catch((error: Error) => console.warn(error.message));
      await tick();
      setInterval(tick, everyMs);
    }
  }
  await Promise.all([backend.ready.then(prepareBackend), expo.ready.then(bundleWebApp)]);

  printWelcome();
  for (const output of expo.output) output.pipe(process.stdout);
  throw await Promise.race([backend.ended, expo.ended]);
}

const interrupted = new Promise((resolve) =>
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve)),
);

Promise.race([run(), interrupted.then(() => console.log('\nSaving data and stopping.'))])
  .finally(() => Promise.all(running.map((service) => service.stop())))
  .then(() => process.exit(0), exitWith);
