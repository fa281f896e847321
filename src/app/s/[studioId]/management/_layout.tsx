import { SplitView } from '@/components/layout/split-view';
import { OwnerGuard } from '@/screens/guards/OwnerGuard';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ManagementScreen = deferredScreen('ManagementScreen');

export default function ManagementLayout() {
  return (
    <OwnerGuard>
      <SplitView route="management" list={<ManagementScreen />} />
    </OwnerGuard>
  );
}
