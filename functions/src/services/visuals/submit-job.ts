import { CREDIT_COSTS } from '@domain/rules/credits';
import type { JobRequest } from '@domain/schemas/visuals';
import { postCreditEntry, requireCredits } from '@server/services/credits/ledger';
import { collectionRef } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { planJob } from '@server/services/visuals/plan-job';

type Submission = { requestId: string; job: JobRequest };

export async function submitJob(context: StudioContext, { requestId: assetId, job }: Submission) {
  const { studio } = context;
  const earlier = await collectionRef(studio.id, 'assets').doc(assetId).get();
  if (earlier.exists) return { assetId };

  requireCredits(studio.creditBalance, CREDIT_COSTS[job.kind]);
  const { debit, queue } = await planJob(context, assetId, job);
  await postCreditEntry(context, debit, (batch) => queue(batch));
  return { assetId };
}
