import { findDeadlines, findOverdue } from '@domain/queries/deadlines';
import { formatDayHeading } from '@domain/rules/calendar';
import type { Day, DayRange } from '@domain/rules/dates';
import type { Deadline } from '@domain/schemas/projects';

type AgendaView = { month: DayRange; day: Day | null };

/**
 * The chosen day, or everything from the chosen month on. This month starts at today, under
 * whatever is overdue. The first entry of each group carries its heading.
 */
export function agendaOf(deadlines: readonly Deadline[], { month, day }: AgendaView, today: Day) {
  const startsToday = !day && month.from <= today && today <= month.to;
  const overdue = startsToday ? findOverdue(deadlines, today) : [];
  const dated = findDeadlines(deadlines, {
    due: day ? { from: day, to: day } : { from: startsToday ? today : month.from },
  });

  return [
    ...overdue.map((deadline, index) => ({
      id: deadline.id,
      deadline,
      heading: index === 0 ? 'Overdue' : null,
    })),
    ...dated.map((deadline, index) => ({
      id: deadline.id,
      deadline,
      heading:
        deadline.dueAt === dated[index - 1]?.dueAt ? null : formatDayHeading(deadline.dueAt, today),
    })),
  ];
}
