import { searchRecords } from '@domain/queries/search';
import { sortedOnce } from '@domain/queries/sorted-once';
import { addDays, type DayRange, startOfDayIn } from '@domain/rules/dates';
import type { Lead, LeadStatus } from '@domain/schemas/crm';

type LeadFilter = {
  search?: string;
  status?: LeadStatus;
  ownerId?: string;
  created?: DayRange & { timeZone: string };
};

const newestFirst = sortedOnce<Lead>((a, b) => b.createdAt - a.createdAt);

/** Newest first. */
export function findLeads(
  leads: readonly Lead[],
  { search = '', status, ownerId, created }: LeadFilter,
) {
  const fromMs = created ? startOfDayIn(created.timeZone, created.from) : -Infinity;
  const untilMs = created ? startOfDayIn(created.timeZone, addDays(created.to, 1)) : Infinity;

  return searchRecords(newestFirst(leads), search)
    .filter((lead) => (!status || lead.status === status) && (!ownerId || lead.ownerId === ownerId))
    .filter((lead) => lead.createdAt >= fromMs && lead.createdAt < untilMs);
}
