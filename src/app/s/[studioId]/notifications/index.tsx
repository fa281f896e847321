import { SplitIndex } from '@/components/layout/split-view';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';

export default function NotificationsRoute() {
  return (
    <SplitIndex
      list={<NotificationsScreen />}
      icon="notifications-outline"
      hint="Choose a notification to open it here."
    />
  );
}
