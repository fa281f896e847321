import type { PageQuery } from '@/services/copy/watch-page';
import { addDays, type Day, type DayRange } from '@domain/rules/dates';
import { UNPAID_STATUSES } from '@domain/rules/invoice-state';

type Filters = NonNullable<PageQuery['where']>;
type DaysLate = { fromDays: number; toDays: number };

/** The records dated in a range, latest first. */
export function datedQuery(
  dayField: string,
  { from, to }: DayRange,
  ...filters: Filters
): PageQuery {
  return { where: [...filters, [dayField, '>=', from], [dayField, '<=', to]], newestBy: dayField };
}

/** Goes by the due date, so that it is right before the daily job has marked what is overdue. */
export function unpaidQuery({ fromDays, toDays }: DaysLate, today: Day): PageQuery {
  const where: Filters = [['status', 'in', UNPAID_STATUSES]];
  if (Number.isFinite(toDays)) where.push(['dueAt', '>=', addDays(today, -toDays)]);
  if (Number.isFinite(fromDays)) where.push(['dueAt', '<=', addDays(today, -fromDays)]);
  return { where, newestBy: 'dueAt' };
}
