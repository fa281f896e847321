import { Refusal } from '@domain/contracts/errors';
import { CREDIT_COSTS } from '@domain/rules/credits';
import type { JobRequest } from '@domain/schemas/visuals';
import { postCreditEntry, requireCredits } from '@server/services/credits/ledger';
import { requireMedia } from '@server/services/media/require-media';
import { collectionRef } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { assetFiles } from '@server/services/visuals/asset-files';
import { planJob } from '@server/services/visuals/plan-job';

type Submission = { requestId: string; job: JobRequest };

/** True for a deleted asset too, so that a late repeat of its request does not bring it back. */
export async function wasRequested({ studio }: StudioContext, assetId: string) {
  return (await collectionRef(studio.id, 'assets').doc(assetId).get()).exists;
}

export async function submitJob(context: StudioContext, { requestId: assetId, job }: Submission) {
  const { studio, ports } = context;
  if (await wasRequested(context, assetId)) return { assetId };

  requireCredits(studio.creditBalance, CREDIT_COSTS[job.kind]);
  const { photo, charge, queue } = await planJob(context, assetId, job);
  const copyPath = photo && (await assetFiles(ports, studio.id, assetId).saveSource(photo));
  const dropCopy = async () => copyPath && requireMedia(ports).remove(copyPath);

  try {
    const isFirst = await postCreditEntry(context, charge, (batch) => queue(batch, copyPath));
    if (!isFirst) await dropCopy();
    return { assetId };
  } catch (error) {
    // After any other failure the write may have landed, and then the job needs its copy.
    if (error instanceof Refusal) await dropCopy();
    throw error;
  }
}
