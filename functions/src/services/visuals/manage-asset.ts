import { hash } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import { isUnderWay, mayManageAsset } from '@domain/rules/assets';
import { repeatRequest } from '@domain/rules/job-requests';
import {
  collectionRef,
  requireRecord,
  type Scope,
  tombstone,
  touched,
} from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { assetFiles } from '@server/services/visuals/asset-files';
import { submitJob, wasRequested } from '@server/services/visuals/submit-job';

type AssetRef = { assetId: string };

async function requireManaged(context: StudioContext & Scope, assetId: string) {
  const asset = await requireRecord(context, 'assets', assetId);
  if (mayManageAsset(asset, context.me)) return asset;
  throw new Refusal('permission-denied', 'Only its maker or a studio owner can change this asset.');
}

export function moveAsset(
  context: StudioContext,
  { assetId, projectId }: AssetRef & { projectId: string | null },
) {
  return getFirestore().runTransaction(async (transaction) => {
    const scope = { ...context, transaction };
    await requireManaged(scope, assetId);
    if (projectId) await requireRecord(scope, 'projects', projectId);

    const ref = collectionRef(context.studio.id, 'assets').doc(assetId);
    transaction.update(ref, { projectId, ...touched() });
  });
}

async function erase({ studio, ports }: StudioContext, assetId: string) {
  const files = assetFiles(ports, studio.id, assetId);
  await collectionRef(studio.id, 'assets').doc(assetId).set(tombstone());
  await files.removeAll();
}

export async function deleteAsset(context: StudioContext, { assetId }: AssetRef) {
  if (isUnderWay(await requireManaged(context, assetId)))
    throw new Refusal('failed-precondition', 'Wait for this job to end before deleting it.');
  await erase(context, assetId);
}

export async function retryJob(context: StudioContext, failed: AssetRef) {
  // The new id derives from the old one, so that two taps or two devices make one job.
  const requestId = hash('sha256', failed.assetId).slice(0, 20);
  if (await wasRequested(context, requestId)) return { assetId: requestId };

  const asset = await requireManaged(context, failed.assetId);
  if (asset.state !== 'failed')
    throw new Refusal('failed-precondition', 'Only a failed job can be retried.');

  const replacement = await submitJob(context, { requestId, job: repeatRequest(asset) });
  await erase(context, asset.id);
  return replacement;
}
