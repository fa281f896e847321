import { type Day, daysBetween, formatNearDay, isOverdue } from '@domain/rules/dates';
import { countOf } from '@domain/rules/words';
import type { DeadlineFields } from '@domain/schemas/projects';

/** "3 days overdue", "Tomorrow", "1 May". */
export function describeDue(deadline: Pick<DeadlineFields, 'dueAt' | 'done'>, today: Day) {
  return isOverdue(deadline, today)
    ? `${countOf(daysBetween(deadline.dueAt, today), 'day')} overdue`
    : formatNearDay(deadline.dueAt, today);
}

export function deadlineNoun({ projectId }: Pick<DeadlineFields, 'projectId'>) {
  return projectId ? 'deadline' : 'task';
}
