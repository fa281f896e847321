import type { unpaidByAge } from '@domain/queries/invoices';
import type { DayRange } from '@domain/rules/dates';
import type { MoneyTotals } from '@domain/rules/money';

export type Kpi = {
  /** "May 2027", "Q2 2027" or "2027". */
  period: string;
  range: DayRange;
  /** Created in the period. */
  leads: number;
  /** Those of them that have been converted, whenever that was. */
  converted: number;
  /** Null with no leads. */
  conversionPct: number | null;
  /** Issued in the period, before tax and less credit notes. */
  revenue: MoneyTotals;
  /** Payments less refunds, with tax. */
  collected: MoneyTotals;
  billableMinutes: number;
  billableHours: number;
};

export type KpiReport = {
  current: Kpi;
  previous: Kpi;
  /** The twelve months up to the end of the period, or up to this month. Oldest first. */
  months: Kpi[];
  /** As of today, whatever the period. */
  unpaid: ReturnType<typeof unpaidByAge>;
};

/** To one decimal. */
export function conversionPct(converted: number, leads: number) {
  return leads === 0 ? null : Math.round((converted * 1000) / leads) / 10;
}

export function formatConversion(pct: number | null) {
  return pct === null ? '—' : `${pct}%`;
}
