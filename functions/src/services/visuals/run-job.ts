import { logger } from 'firebase-functions/logger';

import { Refusal } from '@domain/contracts/errors';
import { JOB_STATE_MAX_MS } from '@domain/limits/visuals';
import type { Ports } from '@server/ports/ports';
import { commitOptimistically } from '@server/services/store/commit-optimistically';
import { collectionRef, toRecord, touched } from '@server/services/store/records';
import { assetFiles } from '@server/services/visuals/asset-files';
import { failJob, finishJob } from '@server/services/visuals/end-job';
import { makeResult } from '@server/services/visuals/make-result';
import { readPhoto } from '@server/services/visuals/read-source';

/** A trigger can come twice. Only the one that moves the job out of the queue gets it. */
function claimJob(ports: Ports, studioId: string, assetId: string) {
  return commitOptimistically(async (batch) => {
    const document = await collectionRef(studioId, 'assets').doc(assetId).get();
    const job = toRecord('assets', document);
    if (job?.state !== 'queued') return null;

    batch.update(
      document.ref,
      { state: 'running', expiresAt: ports.now() + JOB_STATE_MAX_MS, ...touched() },
      { lastUpdateTime: document.updateTime },
    );
    return job;
  });
}

function describeFailure(error: unknown) {
  if (error instanceof Refusal) return error.message;
  logger.error('A job failed', error);
  return 'The server could not make or store the result.';
}

export async function runJob(ports: Ports, studioId: string, assetId: string) {
  const job = await claimJob(ports, studioId, assetId);
  if (!job) return;

  const context = { ports, studio: { id: studioId } };
  try {
    const files = assetFiles(ports, studioId, assetId);
    const { kind, sourcePath } = job;
    const photo = sourcePath ? await readPhoto(ports, sourcePath) : null;
    const result = await files.saveResult(kind, await makeResult(ports, job, photo));

    // A job from an approval still points at another record's file, which may be deleted one day.
    const isBorrowed = photo && sourcePath && !files.holds(sourcePath);
    await finishJob(context, job, {
      ...result,
      sourcePath: isBorrowed ? await files.saveSource(photo) : sourcePath,
    });
  } catch (error) {
    await failJob(context, job, describeFailure(error));
  }
}
