import { parentPort, workerData } from 'node:worker_threads';

import type { MadeShot, Shoot } from '@dev/seed/gallery/shoots';
import { imagingStandIns } from '@dev/stand-ins/imaging/imaging-stand-ins';
import { makeResult } from '@server/services/visuals/make-result';

const ports = { now: Date.now, ...imagingStandIns(workerData.scale) };

parentPort?.on('message', async ({ shots }: Shoot) => {
  const made: MadeShot[] = [];
  for (const shot of shots) {
    const source = made[0]?.result.still ?? null;
    made.push({ shot, source, result: await makeResult(ports, shot, source) });
  }
  parentPort?.postMessage(made);
});
