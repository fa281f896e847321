import { formatDay } from '@domain/rules/dates';
import { formatDuration } from '@domain/rules/duration';
import { groupBy } from '@domain/rules/group-by';
import { currentPhase } from '@domain/rules/progress';
import { sumOf } from '@domain/rules/sum';
import type { Project } from '@domain/schemas/projects';
import type { TimeEntry, TimeEntryFields } from '@domain/schemas/time-entry';

/** One person's time on one phase. */
export type HoursRow = {
  phaseId: string | null;
  ownerId: string;
  minutes: number;
  unbilledMinutes: number;
};

export function totalMinutes(entries: readonly { minutes: number }[]) {
  return sumOf(entries, (entry) => entry.minutes);
}

export function isUnbilled(entry: TimeEntry) {
  return entry.billable && entry.invoiceId === null;
}

export function byPhaseAndPerson(entries: readonly TimeEntry[]) {
  return groupBy(entries, ({ phaseId, ownerId }) => `${phaseId ?? ''}/${ownerId}`);
}

/** Takes the entries of one project. */
export function summariseHours(entries: readonly TimeEntry[]): HoursRow[] {
  return byPhaseAndPerson(entries).map((group) => ({
    phaseId: group[0].phaseId,
    ownerId: group[0].ownerId,
    minutes: totalMinutes(group),
    unbilledMinutes: totalMinutes(group.filter(isUnbilled)),
  }));
}

/** The phase that new time most likely belongs to: the first that is not finished. */
export function phaseUnderWay(project: Project | undefined) {
  return currentPhase(project?.phases ?? [])?.id ?? null;
}

/** An entry in words, by label. */
export function entryFacts(entry: TimeEntryFields, project: Project | undefined) {
  return {
    Project: project?.name,
    Phase: project?.phases.find(({ id }) => id === entry.phaseId)?.name,
    Date: formatDay(entry.day),
    Time: formatDuration(entry.minutes),
    Billable: entry.billable ? 'Yes' : 'No',
    Note: entry.note,
  };
}
