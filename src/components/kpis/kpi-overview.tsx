import { View } from 'react-native';

import { Breakdown } from '@/components/kpis/breakdown';
import { KpiChart } from '@/components/kpis/kpi-chart';
import { Chips } from '@/components/ui/chips';
import { Section } from '@/components/ui/section';
import { FIGURE_NAMES, type FigureName, FIGURES } from '@/constants/kpi-figures';
import { useRecords } from '@/hooks/use-records';
import { useViewState } from '@/hooks/use-view-state';
import { findDeals } from '@domain/queries/deals';
import type { KpiReport } from '@domain/rules/kpis';
import { totalByCurrency } from '@domain/rules/money';
import { sentenceCase } from '@domain/rules/words';
import { DEAL_STAGES } from '@domain/schemas/crm';

const CHART_OPTIONS = FIGURE_NAMES.map((value) => ({ value, label: FIGURES[value].label }));

type KpiOverviewProps = { report: KpiReport };

export function KpiOverview({ report }: KpiOverviewProps) {
  const [charted, setCharted] = useViewState<FigureName>('management/chart', 'revenue');
  const deals = useRecords('deals');

  const pipeline = DEAL_STAGES.map((stage) => {
    const atStage = findDeals(deals, { stage });
    return {
      label: sentenceCase(stage),
      count: atStage.length,
      totals: totalByCurrency(atStage, (deal) => deal.value),
      route: `management/pipeline/${stage}`,
    };
  });
  const unpaid = report.unpaid.map(({ id, label, count, owed }) => ({
    label,
    count,
    totals: owed,
    route: `management/unpaid/${id}`,
    isLate: id !== 'current',
  }));

  return (
    <>
      <Section title="Twelve months" accent="sky">
        <Chips
          scrolls
          label="Chart"
          options={CHART_OPTIONS}
          value={charted}
          onChange={setCharted}
        />
        <KpiChart figure={FIGURES[charted]} report={report} />
      </Section>
      <View className="flex-row flex-wrap gap-x-3 gap-y-5">
        <Breakdown title="Unpaid invoices by age" noun="invoice" rows={unpaid} />
        <Breakdown title="Pipeline by stage" noun="deal" rows={pipeline} />
      </View>
    </>
  );
}
