import { View } from 'react-native';

import { FeesPanel } from '@/components/finance/fees-panel';
import { InvoicesPanel } from '@/components/finance/invoices-panel';
import { KpiPanel } from '@/components/kpis/kpi-panel';
import { Screen } from '@/components/layout/screen';
import { IconButton } from '@/components/ui/icon-button';
import { Segmented } from '@/components/ui/segmented';
import { useGo } from '@/hooks/use-go';
import { useViewState } from '@/hooks/use-view-state';
import { optionsOf } from '@/utils/options';

const PANELS = { KPIs: KpiPanel, Finance: InvoicesPanel, Fees: FeesPanel };

export function ManagementScreen() {
  const go = useGo();
  const [view, setView] = useViewState<keyof typeof PANELS>('management', 'KPIs');
  const Panel = PANELS[view];

  return (
    <Screen
      title="Management"
      scrolls={false}
      actions={
        <>
          <IconButton
            icon="options-outline"
            label="Billing and rates"
            onPress={() => go.to('management/billing')}
          />
          <IconButton
            isSolid
            icon="add"
            label="New invoice"
            onPress={() => go.to('management/invoices/new')}
          />
        </>
      }
    >
      <View className="px-5 pb-2">
        <Segmented
          label="Management"
          options={optionsOf(['KPIs', 'Finance', 'Fees'])}
          value={view}
          onChange={setView}
        />
      </View>
      <Panel />
    </Screen>
  );
}
