import { SplitView } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const CrmListScreen = deferredScreen('CrmListScreen');

export default function CrmLayout() {
  return <SplitView route="crm" list={<CrmListScreen />} />;
}
