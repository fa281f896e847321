import type { PeriodChoice } from '@domain/contracts/finance';
import type { DayRange } from '@domain/rules/dates';
import { conversionPct, type Kpi, type KpiReport } from '@domain/rules/kpis';
import { addTotals } from '@domain/rules/money';
import { formatPeriod, monthsOf, periodOf, type PeriodUnit } from '@domain/rules/periods';
import { sumOf } from '@domain/rules/sum';
import {
  billableMinutesByMonth,
  collectedByMonth,
  leadsByMonth,
  revenueByMonth,
  unpaidByDay,
} from '@server/services/finance/kpis/sources';
import { readSnapshot } from '@server/services/finance/snapshot';
import { requireStudioOwner, type StudioContext } from '@server/services/studio/context';
import { todayOf } from '@server/services/studio/today';

const CHART_MONTHS = 12;

export async function loadKpis(
  context: StudioContext,
  { unit, day }: PeriodChoice,
): Promise<KpiReport> {
  requireStudioOwner(context.me);
  const { studio } = context;
  const today = todayOf(context);
  const current = periodOf(unit, day);
  const previous = periodOf(unit, day, -1);
  const chartEnd = current.to < today ? current.to : today;
  const chart = { from: periodOf('month', chartEnd, 1 - CHART_MONTHS).from, to: chartEnd };

  const wanted = [...new Set([current, previous, chart].flatMap(monthsOf))].sort();
  const [leadsIn, revenueIn, collectedIn, minutesIn, unpaidOn] = await Promise.all([
    readSnapshot(studio, leadsByMonth(studio), wanted),
    readSnapshot(studio, revenueByMonth(studio), wanted),
    readSnapshot(studio, collectedByMonth(studio), wanted),
    readSnapshot(studio, billableMinutesByMonth(studio), wanted),
    readSnapshot(studio, unpaidByDay(studio), [today]),
  ]);

  function kpiOf(rangeUnit: PeriodUnit, range: DayRange): Kpi {
    const months = monthsOf(range);
    const leads = sumOf(months, (month) => leadsIn(month).leads);
    const converted = sumOf(months, (month) => leadsIn(month).converted);
    const billableMinutes = sumOf(months, minutesIn);
    return {
      period: formatPeriod(rangeUnit, range.from),
      range,
      leads,
      converted,
      conversionPct: conversionPct(converted, leads),
      revenue: addTotals(months.map(revenueIn)),
      collected: addTotals(months.map(collectedIn)),
      billableMinutes,
      billableHours: Math.round((billableMinutes * 100) / 60) / 100,
    };
  }

  return {
    current: kpiOf(unit, current),
    previous: kpiOf(unit, previous),
    months: monthsOf(chart).map((month) => kpiOf('month', periodOf('month', month))),
    unpaid: unpaidOn(today),
  };
}
