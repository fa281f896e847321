import { SplitView } from '@/components/layout/split-view';
import { ApprovalsScreen } from '@/screens/actions/ApprovalsScreen';

export default function ApprovalsLayout() {
  return <SplitView route="approvals" list={<ApprovalsScreen />} />;
}
