import { onDocumentCreated } from 'firebase-functions/firestore';

import type { visualsCalls } from '@domain/contracts/visuals';
import { WORKER_TIMEOUT_SEC } from '@domain/limits/visuals';
import type { Area } from '@server/handlers/area';
import { engineStatus } from '@server/services/visuals/engines';
import { deleteAsset, moveAsset, retryJob } from '@server/services/visuals/manage-asset';
import { addPhoto, prepareSource } from '@server/services/visuals/photo-uploads';
import { runJob } from '@server/services/visuals/run-job';
import { submitJob } from '@server/services/visuals/submit-job';
import { sweepJobs } from '@server/services/visuals/sweep-jobs';

export const visualsArea: Area<typeof visualsCalls> = {
  calls: {
    getImagingEngines: async ({ ports }) => engineStatus(ports),
    prepareSource,
    submitJob,
    retryJob,
    addPhoto,
    moveAsset,
    deleteAsset,
  },
  triggers: (ports) => ({
    job: onDocumentCreated(
      {
        document: 'studios/{studioId}/assets/{assetId}',
        memory: '2GiB',
        // Decoded pictures and videos are large, so an instance takes few jobs at once.
        concurrency: 4,
        timeoutSeconds: WORKER_TIMEOUT_SEC,
        retry: true,
      },
      async ({ params, data }) => {
        if (data?.get('state') === 'queued') await runJob(ports, params.studioId, params.assetId);
      },
    ),
  }),
  sweeps: [sweepJobs],
};
