import type { WriteBatch } from 'firebase-admin/firestore';

import { recordPath } from '@domain/contracts/paths';
import { ASSET_TYPES, isUnderWay } from '@domain/rules/assets';
import { failureMessage, refundFor } from '@domain/rules/job-credits';
import type { Asset } from '@domain/schemas/visuals';
import type { Ports } from '@server/ports/ports';
import { postCreditEntry } from '@server/services/credits/ledger';
import { notify } from '@server/services/notifications/notify';
import { commitOptimistically } from '@server/services/store/commit-optimistically';
import { collectionRef, touched } from '@server/services/store/records';

type JobContext = { ports: Ports; studio: { id: string } };
type Ending = { fields: Partial<Asset>; title: string; body: string };

/** The worker and the sweep may both try to end a job. The second one's write is dropped. */
class AlreadyEnded extends Error {}

function ignoreAlreadyEnded(error: unknown) {
  if (!(error instanceof AlreadyEnded)) throw error;
}

async function addEnding(batch: WriteBatch, context: JobContext, job: Asset, ending: Ending) {
  const { fields, ...words } = ending;
  const current = await collectionRef(context.studio.id, 'assets').doc(job.id).get();
  if (!isUnderWay({ state: current.get('state') })) throw new AlreadyEnded();

  batch.update(
    current.ref,
    { ...fields, expiresAt: null, ...touched() },
    { lastUpdateTime: current.updateTime },
  );
  notify(batch, context, [job.createdBy], {
    ...words,
    type: fields.state === 'done' ? 'task_done' : 'alert',
    targetPath: recordPath(context.studio.id, 'assets', job.id),
  });
}

export async function finishJob(context: JobContext, job: Asset, result: Partial<Asset>) {
  await commitOptimistically((batch) =>
    addEnding(batch, context, job, {
      fields: { ...result, state: 'done' },
      title: `Your ${ASSET_TYPES[job.kind].noun} is ready`,
      body: job.title,
    }),
  ).catch(ignoreAlreadyEnded);
}

/** Fails and refunds in one write, so that neither happens alone or twice. */
export async function failJob(context: JobContext, job: Asset, reason: string) {
  // Members are only needed for the warning of a low balance, which a refund cannot cause.
  await postCreditEntry({ ...context, members: [] }, refundFor(job), (batch) =>
    addEnding(batch, context, job, {
      fields: { state: 'failed', error: reason },
      title: `Your ${ASSET_TYPES[job.kind].noun} failed`,
      body: failureMessage({ ...job, error: reason }),
    }),
  ).catch(ignoreAlreadyEnded);
}
