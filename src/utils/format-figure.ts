import type { Figure } from '@/constants/kpi-figures';
import type { Kpi } from '@domain/rules/kpis';
import { formatTotals } from '@domain/rules/money';

/** A period's figure in words, with money in every currency that it came in. */
export function formatFigure({ measure, format, totals }: Figure, kpi: Kpi, currency: string) {
  return totals ? formatTotals(totals(kpi), currency) : format(measure(kpi, currency), currency);
}
