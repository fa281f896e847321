import { parseOrRefuse } from '@domain/contracts/errors';
import { JOB_STATE_MAX_MS } from '@domain/limits/visuals';
import { ASSET_TYPES, jobTitle } from '@domain/rules/assets';
import { CREDIT_COSTS } from '@domain/rules/credits';
import { sentenceCase } from '@domain/rules/words';
import { idField } from '@domain/schemas/fields';
import type { Asset, JobRequest } from '@domain/schemas/visuals';
import {
  collectionRef,
  created,
  requireRecord,
  type Scope,
  type Writer,
} from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { locateSource, readPhoto } from '@server/services/visuals/read-source';

/** Checks all that can refuse a job before it is charged, and writes nothing until `queue`. */
export async function planJob(context: StudioContext & Scope, id: string, job: JobRequest) {
  const { studio, me, ports } = context;
  const { source, ...fields } = job;
  const project = job.projectId ? await requireRecord(context, 'projects', job.projectId) : null;
  const originalPath = source && (await locateSource(context, source));
  const photo = originalPath ? await readPhoto(ports, originalPath) : null;

  const title = jobTitle(job);
  const creditCost = CREDIT_COSTS[job.kind];
  const debit = {
    id: parseOrRefuse(idField, `charge-${id}`),
    delta: -creditCost,
    reason: `${sentenceCase(ASSET_TYPES[job.kind].noun)}: ${title}`,
    refId: id,
    userId: me.id,
  };

  function queue(writer: Writer, sourcePath = originalPath) {
    const asset: Omit<Asset, 'id' | 'createdAt' | 'updatedAt'> = {
      ...fields,
      title,
      creditCost,
      sourcePath,
      createdBy: me.id,
      state: 'queued',
      error: null,
      expiresAt: ports.now() + JOB_STATE_MAX_MS,
      resultPath: null,
      stillPath: null,
      thumbnailPath: null,
      aspect: null,
      isPreview: false,
    };
    writer.create(collectionRef(studio.id, 'assets').doc(id), {
      ...asset,
      ...created(ports.now()),
    });
  }

  return { project, photo, debit, queue };
}
