import { parseOrRefuse } from '@domain/contracts/errors';
import { JOB_STATE_MAX_MS } from '@domain/limits/visuals';
import { BLANK_ASSET, jobTitle } from '@domain/rules/assets';
import { CREDIT_COSTS } from '@domain/rules/credits';
import { makesPreview, missingEngine } from '@domain/rules/imaging-engines';
import { chargeFor } from '@domain/rules/job-credits';
import { idField } from '@domain/schemas/fields';
import type { JobRequest, NewAsset } from '@domain/schemas/visuals';
import {
  collectionRef,
  created,
  requireRecord,
  type Scope,
  type Writer,
} from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';
import { engineStatus } from '@server/services/visuals/engines';
import { locateSource, readPhoto } from '@server/services/visuals/read-source';

/** Checks all that can refuse a job before it is charged, and writes nothing until `queue`. */
export async function planJob(context: StudioContext & Scope, id: string, job: JobRequest) {
  const { studio, me, ports } = context;
  const engines = engineStatus(ports);
  const missing = missingEngine(job, engines);
  if (missing) throw missing;

  const { source, ...fields } = job;
  const project = job.projectId ? await requireRecord(context, 'projects', job.projectId) : null;
  const originalPath = source && (await locateSource(context, source));
  const photo = originalPath ? await readPhoto(ports, originalPath) : null;

  const asset: NewAsset = {
    ...BLANK_ASSET,
    ...fields,
    title: jobTitle(job),
    createdBy: me.id,
    state: 'queued',
    creditCost: CREDIT_COSTS[job.kind],
    expiresAt: ports.now() + JOB_STATE_MAX_MS,
    isPreview: makesPreview(job, engines),
  };
  const charge = chargeFor({ ...asset, id });
  parseOrRefuse(idField, charge.id);

  function queue(writer: Writer, sourcePath = originalPath) {
    const ref = collectionRef(studio.id, 'assets').doc(id);
    writer.create(ref, { ...asset, sourcePath, ...created(ports.now()) });
  }

  return { project, photo, charge, queue };
}
