import { SplitIndex } from '@/components/layout/split-view';
import { ApprovalsScreen } from '@/screens/actions/ApprovalsScreen';

export default function ApprovalsRoute() {
  return (
    <SplitIndex
      list={<ApprovalsScreen />}
      icon="hand-left-outline"
      hint="Choose an action to see what it does."
    />
  );
}
