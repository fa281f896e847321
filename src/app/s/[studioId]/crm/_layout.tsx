import { SplitView } from '@/components/layout/split-view';
import { CrmListScreen } from '@/screens/crm/CrmListScreen';

export default function CrmLayout() {
  return <SplitView route="crm" list={<CrmListScreen />} />;
}
