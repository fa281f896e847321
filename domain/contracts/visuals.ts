import { z } from 'zod';

import { defineCall } from '@domain/contracts/define-call';
import { idField } from '@domain/schemas/fields';
import { jobRequestSchema } from '@domain/schemas/visuals';

export const visualsCalls = {
  /** `requestId` becomes the asset's id, so a repeated call makes one job. */
  submitJob: defineCall<{ assetId: string }>()(
    'member',
    z.object({ requestId: idField, job: jobRequestSchema }),
  ),
};

export const visualsActions = { 'asset.generate': jobRequestSchema };
