import { SplitIndex } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ApprovalsScreen = deferredScreen('ApprovalsScreen');

export default function ApprovalsRoute() {
  return (
    <SplitIndex
      list={<ApprovalsScreen />}
      icon="hand-left-outline"
      hint="Choose an action to see what it does."
    />
  );
}
