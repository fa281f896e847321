import { Refusal } from '@domain/contracts/errors';
import { feeReport } from '@domain/queries/fees';
import { type HoursRow, summariseHours, totalMinutes } from '@domain/queries/hours';
import { feeFromDeal } from '@domain/rules/billing';
import type { Fee } from '@domain/schemas/billing';
import type { Project } from '@domain/schemas/projects';
import { loadBilling } from '@server/services/finance/billing';
import { readSnapshot, type SnapshotSource } from '@server/services/finance/snapshot';
import { sumMinutes } from '@server/services/finance/sum-minutes';
import {
  collectionRef,
  created,
  findRecord,
  listRecords,
  requireRecord,
  type Scope,
} from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

export async function loadFee(context: StudioContext & Scope, project: Project): Promise<Fee> {
  const stored = await findRecord(context, 'fees', project.id);
  if (stored) return stored;

  const deal = project.dealId ? await findRecord(context, 'deals', project.dealId) : null;
  return feeFromDeal(deal, context.studio.currency);
}

export function listOfProject<N extends 'invoices' | 'timeEntries'>(
  scope: Scope,
  name: N,
  projectId: string,
) {
  return listRecords(scope, name, (query) => query.where('projectId', '==', projectId));
}

function hoursOfProject(context: StudioContext, projectId: string): SnapshotSource<HoursRow[]> {
  const records = collectionRef(context.studio.id, 'timeEntries').where(
    'projectId',
    '==',
    projectId,
  );
  return {
    name: `hours-${projectId}`,
    records,
    spoils: () => 'all',
    // An entry that moves to another project does not show among the changes.
    checksum: { isNeeded: () => true, partOf: totalMinutes, measure: () => sumMinutes(records) },
    measure: async () => summariseHours(await listOfProject(context, 'timeEntries', projectId)),
  };
}

/** Leaves out a project that no longer exists. */
export async function loadFeeReports(
  context: StudioContext,
  { projectIds }: { projectIds: string[] },
) {
  const [billing, projects] = await Promise.all([
    loadBilling(context),
    Promise.all(projectIds.map((id) => findRecord(context, 'projects', id))),
  ]);

  return Promise.all(
    projects
      .filter((project) => project !== null)
      .map(async (project) => {
        const [fee, invoices, hoursOf] = await Promise.all([
          loadFee(context, project),
          listOfProject(context, 'invoices', project.id),
          readSnapshot(context.studio, hoursOfProject(context, project.id), [project.id]),
        ]);
        return feeReport({ project, fee, billing, invoices, hours: hoursOf(project.id) });
      }),
  );
}

export async function saveFee(context: StudioContext, fee: Fee & { projectId: string }) {
  const project = await requireRecord(context, 'projects', fee.projectId);
  if (
    Object.keys(fee.billedBefore).some(
      (phaseId) => !project.phases.some(({ id }) => id === phaseId),
    )
  )
    throw new Refusal('not-found', 'One of those phases is no longer in the project.');

  const invoices = await listOfProject(context, 'invoices', project.id);
  const other = invoices.find(
    ({ currency, lines, corrects, amount, credited }) =>
      currency !== fee.currency &&
      !corrects &&
      credited < amount &&
      lines.some((line) => line.phaseId),
  );
  if (other)
    throw new Refusal(
      'failed-precondition',
      `Its phases have been billed in ${other.currency}, so the fee must stay in ${other.currency}.`,
    );

  await collectionRef(context.studio.id, 'fees')
    .doc(project.id)
    .set({ ...fee, ...created(project.createdAt) });
}
