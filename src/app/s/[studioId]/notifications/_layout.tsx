import { SplitView } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const NotificationsScreen = deferredScreen('NotificationsScreen');

export default function NotificationsLayout() {
  return <SplitView route="notifications" list={<NotificationsScreen />} />;
}
