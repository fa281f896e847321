import { View } from 'react-native';

import { KpiOverview } from '@/components/kpis/kpi-overview';
import { KpiTile } from '@/components/kpis/kpi-tile';
import { PeriodPicker } from '@/components/kpis/period-picker';
import { ScreenBody } from '@/components/layout/screen';
import { Loaded } from '@/components/ui/loaded';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { FIGURE_NAMES } from '@/constants/kpi-figures';
import { useKpis } from '@/hooks/finance/use-kpis';
import { useGo } from '@/hooks/use-go';
import { useIsWide } from '@/hooks/use-is-wide';
import { useStudio } from '@/hooks/use-studio';

export function KpiPanel() {
  const { today } = useStudio();
  const { report, load } = useKpis();
  const isWide = useIsWide();
  const go = useGo();

  return (
    <ScreenBody>
      <View className="gap-2">
        <PeriodPicker />
        <Loaded load={load}>
          {report && (
            <>
              <View className="flex-row flex-wrap gap-2">
                {FIGURE_NAMES.map((name) => (
                  <KpiTile key={name} name={name} report={report} />
                ))}
              </View>
              <Text variant="caption" className="text-center">
                {report.current.range.to >= today ? 'So far, against all of' : 'Against'}{' '}
                {report.previous.period}
              </Text>
            </>
          )}
        </Loaded>
      </View>
      {report && !isWide && <KpiOverview report={report} />}
      <RowGroup>
        <GroupRow
          icon="calendar-outline"
          title="Planning"
          caption="The calendar of deadlines and tasks"
          onPress={() => go.toSection('planning')}
        />
      </RowGroup>
    </ScreenBody>
  );
}
