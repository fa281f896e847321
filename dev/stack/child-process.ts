import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';

import { SetupProblem } from '@dev/stack/prerequisites';

type Child = {
  title: string;
  command: string;
  args: string[];
  cwd: string;
  env?: Record<string, string>;
  logFile: string;
  readyText: RegExp;
};

/** Starts a long-running program in a process group of its own, so that its children end with it. */
export function startChild({ title, command, args, cwd, env, logFile, readyText }: Child) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const log = createWriteStream(logFile);
  const exited = once(child, 'exit');
  const ended = exited.then(
    () => new SetupProblem(`${title} stopped; the reason is in ${logFile}.`),
  );

  function killGroup() {
    try {
      process.kill(-Number(child.pid), 'SIGKILL');
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
    }
  }
  // One interrupt lets the program save and stop its own children. A second would cut that short.
  const interrupt = () => void (child.killed || child.kill('SIGINT'));
  process.once('exit', interrupt);

  const ready = new Promise<void>((resolve, reject) => {
    for (const output of [child.stdout, child.stderr]) {
      output.on('data', (chunk: Buffer) => {
        log.write(chunk);
        if (readyText.test(chunk.toString())) resolve();
      });
    }
    ended.then(reject, reject);
  });

  async function stop() {
    interrupt();
    await exited;
    killGroup();
  }

  return { ready, ended, stop, output: [child.stdout, child.stderr] };
}
