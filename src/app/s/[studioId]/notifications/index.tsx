import { SplitIndex } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const NotificationsScreen = deferredScreen('NotificationsScreen');

export default function NotificationsRoute() {
  return (
    <SplitIndex
      list={<NotificationsScreen />}
      icon="notifications-outline"
      hint="Choose a notification to open it here."
    />
  );
}
