import { View } from 'react-native';

import { ScreenBody } from '@/components/layout/screen';
import { MonthCalendar } from '@/components/planning/month-calendar';
import { useIsWide } from '@/hooks/use-is-wide';
import { AgendaScreen } from '@/screens/planning/AgendaScreen';

/** The agenda under a small calendar or, with the agenda beside it, the month at full size. */
export function PlanningScreen() {
  const isWide = useIsWide();
  if (!isWide) return <AgendaScreen />;

  return (
    <View className="flex-1 bg-page pt-4">
      <ScreenBody>
        <MonthCalendar isLarge />
      </ScreenBody>
    </View>
  );
}
