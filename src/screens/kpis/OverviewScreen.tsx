import { KpiOverview } from '@/components/kpis/kpi-overview';
import { Screen } from '@/components/layout/screen';
import { Loaded } from '@/components/ui/loaded';
import { useKpis } from '@/hooks/finance/use-kpis';

/** Fills a wide screen's detail pane until something is opened. */
export function OverviewScreen() {
  const { report, load } = useKpis();
  return (
    <Screen title="Overview">
      <Loaded load={load}>{report && <KpiOverview report={report} />}</Loaded>
    </Screen>
  );
}
