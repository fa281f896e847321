import { Refusal } from '@domain/contracts/errors';
import { entryFacts } from '@domain/queries/hours';
import { formatDuration } from '@domain/rules/duration';
import { creation, deletion } from '@server/services/actions/changes';
import { factRows } from '@server/services/actions/preview';
import type { Planner } from '@server/services/finance/kinds/planner';
import { findRecord, requireRecord } from '@server/services/store/records';
import { todayOf } from '@server/services/studio/today';

export const planLogTime: Planner<'time.log'> = async (context, payload) => {
  const {
    projectId,
    minutes,
    phaseId = null,
    day = todayOf(context),
    billable = true,
    note = '',
  } = payload;
  const project = await requireRecord(context, 'projects', projectId);
  if (phaseId && !project.phases.some(({ id }) => id === phaseId))
    throw new Refusal('not-found', `${project.name} has no such phase.`);

  const entry = { projectId, phaseId, day, minutes, billable, note };
  return {
    title: `Log ${formatDuration(minutes)} on ${project.name}`,
    target: { collection: 'timeEntries', id: context.actionId },
    changes: [creation(context, 'timeEntries', context.actionId, entry)],
    preview: factRows(entryFacts(entry, project)),
  };
};

export const planDeleteTime: Planner<'time.delete'> = async (context, { entryId }) => {
  const entry = await findRecord(context, 'timeEntries', entryId);
  if (entry?.ownerId !== context.me.id)
    throw new Refusal('not-found', 'That time entry does not exist, or is not yours.');
  if (entry.invoiceId)
    throw new Refusal('failed-precondition', 'These hours have been invoiced, so they are locked.');

  const project = await requireRecord(context, 'projects', entry.projectId);
  return {
    title: `Delete ${formatDuration(entry.minutes)} on ${project.name}`,
    target: { collection: 'timeEntries', id: entryId },
    changes: await deletion(context, 'timeEntries', entry),
    preview: factRows(entryFacts(entry, project)),
  };
};
