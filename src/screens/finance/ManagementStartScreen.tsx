import { DefaultBackContext } from '@/components/layout/screen';
import { useIsWide } from '@/hooks/use-is-wide';
import { ManagementScreen } from '@/screens/finance/ManagementScreen';
import { OverviewScreen } from '@/screens/kpis/OverviewScreen';

/** Management itself or, where that is already beside it, the overview. */
export function ManagementStartScreen() {
  if (useIsWide()) return <OverviewScreen />;
  return (
    <DefaultBackContext value="">
      <ManagementScreen />
    </DefaultBackContext>
  );
}
