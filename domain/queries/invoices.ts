import { foldText } from '@domain/queries/search';
import type { Day } from '@domain/rules/dates';
import { groupBy } from '@domain/rules/group-by';
import { balanceOf, daysLate } from '@domain/rules/invoice-state';
import { totalByCurrency } from '@domain/rules/money';
import { sumOf } from '@domain/rules/sum';
import type { Invoice } from '@domain/schemas/invoice';

/** By days past the due date, both ends included. */
export const AGE_BANDS = [
  { id: 'current', label: 'Not yet due', fromDays: -Infinity, toDays: 0 },
  { id: '1-30', label: '1–30 days late', fromDays: 1, toDays: 30 },
  { id: '31-60', label: '31–60 days late', fromDays: 31, toDays: 60 },
  { id: '61-90', label: '61–90 days late', fromDays: 61, toDays: 90 },
  { id: 'over-90', label: 'Over 90 days late', fromDays: 91, toDays: Infinity },
] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

/** Issued invoices that have a balance, the longest due first. */
export function unpaidInvoices(invoices: readonly Invoice[]) {
  return invoices
    .filter((invoice) => balanceOf(invoice) > 0)
    .sort((a, b) => (a.dueAt ?? '').localeCompare(b.dueAt ?? ''));
}

export function overdueInvoices(invoices: readonly Invoice[], today: Day) {
  return unpaidInvoices(invoices).filter((invoice) => daysLate(invoice, today) > 0);
}

function invoicesAged(invoices: readonly Invoice[], band: AgeBand, today: Day) {
  return unpaidInvoices(invoices).filter((invoice) => {
    const days = daysLate(invoice, today);
    return days >= band.fromDays && days <= band.toDays;
  });
}

export function unpaidByAge(invoices: readonly Invoice[], today: Day) {
  return AGE_BANDS.map((band) => {
    const aged = invoicesAged(invoices, band, today);
    return {
      id: band.id,
      label: band.label,
      count: aged.length,
      owed: totalByCurrency(aged, balanceOf),
    };
  });
}

/** One row for each buyer and currency, with the largest debt first. */
export function whoOwesWhat(invoices: readonly Invoice[], today: Day) {
  return groupBy(unpaidInvoices(invoices), ({ buyer, currency }) => currency + foldText(buyer.name))
    .map((owing) => ({
      name: owing[0].buyer.name,
      currency: owing[0].currency,
      owed: sumOf(owing, balanceOf),
      overdue: sumOf(overdueInvoices(owing, today), balanceOf),
      invoices: owing,
    }))
    .sort((a, b) => a.currency.localeCompare(b.currency) || b.owed - a.owed);
}
