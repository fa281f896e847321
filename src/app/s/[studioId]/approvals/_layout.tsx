import { SplitView } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ApprovalsScreen = deferredScreen('ApprovalsScreen');

export default function ApprovalsLayout() {
  return <SplitView route="approvals" list={<ApprovalsScreen />} />;
}
