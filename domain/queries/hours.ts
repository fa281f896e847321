import { groupBy } from '@domain/rules/group-by';
import { sumOf } from '@domain/rules/sum';
import type { TimeEntry } from '@domain/schemas/time-entry';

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
