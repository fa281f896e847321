// sharp must be loaded on the main thread before any worker, or it unloads under the others.
import 'sharp';

import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';

import { build } from 'esbuild';

import type { MadeShot, Shoot } from '@dev/seed/gallery/shoots';

import { FUNCTIONS_BUNDLE } from '../../../scripts/functions-bundle';

const MAX_WORKERS = 4;
/** Ray tracing makes many short-lived objects, and runs much faster with room for them. */
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 192 };

/** Makes the shoots' pictures on several cores, and hands over each shoot as it ends. */
export async function runShoots(
  shoots: Shoot[],
  scale: number,
  keep: (shoot: Shoot, made: MadeShot[]) => Promise<void>,
) {
  const { outputFiles } = await build({
    ...FUNCTIONS_BUNDLE,
    entryPoints: ['dev/seed/gallery/shoot-worker.ts'],
    write: false,
  });
  const code = outputFiles.map(({ text }) => text).join('');
  const waiting = shoots.values();

  async function work() {
    const worker = new Worker(code, {
      eval: true,
      execArgv: [],
      workerData: { scale },
      resourceLimits: RESOURCE_LIMITS,
    });
    try {
      for (const shoot of waiting) {
        worker.postMessage(shoot);
        const [made] = await once(worker, 'message');
        await keep(shoot, made);
      }
    } finally {
      await worker.terminate();
    }
  }
  await Promise.all(Array.from({ length: Math.min(MAX_WORKERS, availableParallelism()) }, work));
}
