import type { Accent } from '@/constants/theme';
import { formatDuration } from '@domain/rules/duration';
import { formatConversion, type Kpi } from '@domain/rules/kpis';
import { formatMoney, type MoneyTotals } from '@domain/rules/money';

export type Figure = {
  label: string;
  accent: Accent;
  meaning: string;
  /** Money is in the given currency alone, since currencies cannot be added or compared. */
  measure: (kpi: Kpi, currency: string) => number | null;
  format: (value: number | null, currency: string) => string;
  totals?: (kpi: Kpi) => MoneyTotals;
};

function moneyFigure(
  field: 'revenue' | 'collected',
): Pick<Figure, 'measure' | 'format' | 'totals'> {
  return {
    measure: (kpi, currency) => kpi[field][currency] ?? 0,
    format: (minor, currency) => formatMoney(minor ?? 0, currency),
    totals: (kpi) => kpi[field],
  };
}

export const FIGURE_NAMES = ['revenue', 'collected', 'leads', 'conversion', 'hours'] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];

export const FIGURES: Record<FigureName, Figure> = {
  revenue: {
    label: 'Revenue',
    accent: 'gold',
    meaning: 'Invoices issued, before tax and less credit notes.',
    ...moneyFigure('revenue'),
  },
  collected: {
    label: 'Collected',
    accent: 'teal',
    meaning: 'Payments received, with tax and less refunds.',
    ...moneyFigure('collected'),
  },
  leads: {
    label: 'Leads',
    accent: 'sky',
    meaning: 'Leads created.',
    measure: (kpi) => kpi.leads,
    format: String,
  },
  conversion: {
    label: 'Conversion',
    accent: 'sky',
    meaning: 'Of the leads created, the share that has been converted.',
    measure: (kpi) => kpi.conversionPct,
    format: formatConversion,
  },
  hours: {
    label: 'Billable hours',
    accent: 'lavender',
    meaning: 'Billable time that anyone logged, invoiced or not.',
    measure: (kpi) => kpi.billableMinutes,
    format: (minutes) => formatDuration(minutes ?? 0),
  },
};
