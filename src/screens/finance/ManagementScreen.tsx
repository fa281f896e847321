import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import { FeesPanel } from '@/components/finance/fees-panel';
import { InvoicesPanel } from '@/components/finance/invoices-panel';
import { KpiPanel } from '@/components/kpis/kpi-panel';
import { Screen } from '@/components/layout/screen';
import { IconButton } from '@/components/ui/icon-button';
import { Segmented } from '@/components/ui/segmented';
import { useGo } from '@/hooks/use-go';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { useViewState } from '@/hooks/use-view-state';
import { optionsOf } from '@/utils/options';

const PANELS = { KPIs: KpiPanel, Finance: InvoicesPanel, Fees: FeesPanel };
const PANELS_BY_ROUTE = { invoices: 'Finance', fees: 'Fees' } as const;

export function ManagementScreen() {
  const go = useGo();
  // A link to an invoice or a fee opens beside its own list.
  const [opened] = useState(useStudioRoute()[1]);
  const linked = opened === 'invoices' || opened === 'fees' ? PANELS_BY_ROUTE[opened] : undefined;
  const [view, setView] = useViewState<keyof typeof PANELS>('management', linked ?? 'KPIs');
  const followLink = useEffectEvent(() => linked && setView(linked));
  useEffect(() => followLink(), []);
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
