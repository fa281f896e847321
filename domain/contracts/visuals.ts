import { z } from 'zod';

import { defineCall } from '@domain/contracts/define-call';
import type { EngineStatus } from '@domain/rules/imaging-engines';
import { idField, storedFileSchema } from '@domain/schemas/fields';
import { jobRequestSchema } from '@domain/schemas/visuals';

const assetRef = z.object({ assetId: idField });
type AssetRef = z.infer<typeof assetRef>;

/** `requestId` becomes the asset's id, so a repeated call makes one asset. */
const newAsset = z.object({ requestId: idField });

export const visualsCalls = {
  getImagingEngines: defineCall<EngineStatus>()('member', z.object({})),
  /** Replaces an upload with an upright JPEG that has no metadata, for use as a job's source. */
  prepareSource: defineCall<{ path: string }>()('member', z.object({ upload: storedFileSchema })),
  submitJob: defineCall<AssetRef>()('member', newAsset.extend({ job: jobRequestSchema })),
  /** A new job takes the failed one's place. */
  retryJob: defineCall<AssetRef>()('member', assetRef),
  addPhoto: defineCall()(
    'member',
    newAsset.extend({ upload: storedFileSchema, projectId: idField.nullable() }),
  ),
  moveAsset: defineCall()('member', assetRef.extend({ projectId: idField.nullable() })),
  deleteAsset: defineCall()('member', assetRef),
};

export const visualsActions = { 'asset.generate': jobRequestSchema };
