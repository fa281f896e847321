import { getFirestore } from 'firebase-admin/firestore';

import type { Ports } from '@server/ports/ports';
import { toRecord } from '@server/services/store/records';
import { failJob } from '@server/services/visuals/end-job';

const JOBS_PER_SWEEP = 500;

/** Fails and refunds every job whose worker died or never started. */
export async function sweepJobs(ports: Ports) {
  const { docs } = await getFirestore()
    .collectionGroup('assets')
    .where('expiresAt', '<', ports.now())
    .limit(JOBS_PER_SWEEP)
    .get();

  const errors: unknown[] = [];
  for (const document of docs) {
    const job = toRecord('assets', document);
    const studio = document.ref.parent.parent;
    if (!job || !studio) continue;
    await failJob({ ports, studio }, job, 'The job was interrupted on the server.').catch(
      (error: unknown) => errors.push(error),
    );
  }
  if (errors.length > 0) throw new AggregateError(errors, 'Some jobs could not be refunded');
}
