import { type Day, formatDay } from '@domain/rules/dates';
import { balanceOf, daysLate } from '@domain/rules/invoice-state';
import { countOf } from '@domain/rules/words';
import type { Invoice } from '@domain/schemas/invoice';

/** "Due in 6 days" or "12 days late" while there is a balance, and then the day of issue. */
export function invoiceTiming(invoice: Invoice, today: Day) {
  if (balanceOf(invoice) <= 0) return invoice.issuedOn && formatDay(invoice.issuedOn);

  const days = daysLate(invoice, today);
  if (days === 0) return 'Due today';
  return days > 0 ? `${countOf(days, 'day')} late` : `Due in ${countOf(-days, 'day')}`;
}
