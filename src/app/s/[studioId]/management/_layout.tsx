import { SplitView } from '@/components/layout/split-view';
import { ManagementScreen } from '@/screens/finance/ManagementScreen';
import { OwnerGuard } from '@/screens/guards/OwnerGuard';

export default function ManagementLayout() {
  return (
    <OwnerGuard>
      <SplitView route="management" list={<ManagementScreen />} />
    </OwnerGuard>
  );
}
