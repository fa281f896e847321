import { BarChart } from '@/components/ui/bar-chart';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import type { Figure } from '@/constants/kpi-figures';
import { useIsWide } from '@/hooks/use-is-wide';
import { useStudio } from '@/hooks/use-studio';
import type { KpiReport } from '@domain/rules/kpis';

const CHART_HEIGHT_PX = 140;

type KpiChartProps = { figure: Figure; report: KpiReport };

/** Twelve months of one figure, with the chosen period picked out. Each currency has its own chart. */
export function KpiChart({ figure, report: { current, months } }: KpiChartProps) {
  const { studio } = useStudio();
  const tickChars = useIsWide() ? 3 : 1;
  const currencies = new Set([
    studio.currency,
    ...months.flatMap((month) => Object.keys(figure.totals?.(month) ?? {})),
  ]);
  const charted = [...currencies].filter((currency) =>
    months.some((month) => figure.measure(month, currency)),
  );

  return (
    <Card>
      <Text variant="label">
        {figure.label}, {months[0]?.period} to {months.at(-1)?.period}
      </Text>
      {charted.length === 0 && <Text tone="soft">There is nothing to chart in these months.</Text>}
      {charted.map((currency) => (
        <BarChart
          key={currency}
          label={`${figure.label} by month`}
          bars={months.map((month) => ({
            name: month.period,
            tick: month.period.slice(0, tickChars),
            value: figure.measure(month, currency),
            isStrong: month.range.from >= current.range.from,
          }))}
          format={(value) => figure.format(value, currency)}
          accent={figure.accent}
          heightPx={CHART_HEIGHT_PX}
        />
      ))}
    </Card>
  );
}
