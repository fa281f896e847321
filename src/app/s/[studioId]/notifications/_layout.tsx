import { SplitView } from '@/components/layout/split-view';
import { NotificationsScreen } from '@/screens/notifications/NotificationsScreen';

export default function NotificationsLayout() {
  return <SplitView route="notifications" list={<NotificationsScreen />} />;
}
