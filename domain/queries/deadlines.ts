import { compareText, searchRecords } from '@domain/queries/search';
import { sortedOnce } from '@domain/queries/sorted-once';
import { addDays, type Day, type DayRange, isOverdue } from '@domain/rules/dates';
import type { Deadline } from '@domain/schemas/projects';

export const UPCOMING_DAYS = 7;

export type DeadlineFilter = {
  search?: string;
  /** Null finds tasks, which have no project. */
  projectId?: string | null;
  ownerId?: string;
  done?: boolean;
  /** Both ends count. */
  due?: Partial<DayRange>;
};

function compareDeadlines(a: Deadline, b: Deadline) {
  if (a.dueAt !== b.dueAt) return a.dueAt < b.dueAt ? -1 : 1;
  return compareText(a.title, b.title);
}

const soonestFirst = sortedOnce(compareDeadlines);

/** Soonest first. */
export function findDeadlines(
  deadlines: readonly Deadline[],
  { search = '', projectId, ownerId, done, due: { from, to } = {} }: DeadlineFilter,
) {
  return searchRecords(soonestFirst(deadlines), search).filter(
    (deadline) =>
      (projectId === undefined || deadline.projectId === projectId) &&
      (!ownerId || deadline.ownerId === ownerId) &&
      (done === undefined || deadline.done === done) &&
      (!from || deadline.dueAt >= from) &&
      (!to || deadline.dueAt <= to),
  );
}

/** Longest overdue first. */
export function findOverdue(deadlines: readonly Deadline[], today: Day) {
  return soonestFirst(deadlines).filter((deadline) => isOverdue(deadline, today));
}

/** What is open and due from today to this day next week. */
export function findUpcoming(deadlines: readonly Deadline[], today: Day) {
  return findDeadlines(deadlines, {
    done: false,
    due: { from: today, to: addDays(today, UPCOMING_DAYS) },
  });
}

/** A project's earliest open deadline, which may be overdue. */
export function nextDeadlineOf(deadlines: readonly Deadline[], projectId: string) {
  return soonestFirst(deadlines).find(
    (deadline) => !deadline.done && deadline.projectId === projectId,
  );
}
