import { type Href, router } from 'expo-router';
import { View } from 'react-native';

import { RecordList } from '@/components/layout/record-list';
import { Screen } from '@/components/layout/screen';
import { NotificationRow } from '@/components/notifications/notification-row';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Segmented } from '@/components/ui/segmented';
import { useNotifications } from '@/hooks/notifications/use-notifications';
import { useUnreadCount } from '@/hooks/notifications/use-unread-count';
import { useGo } from '@/hooks/use-go';
import { useIsWide } from '@/hooks/use-is-wide';
import { useStudio } from '@/hooks/use-studio';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { useTask } from '@/hooks/use-task';
import { useViewState } from '@/hooks/use-view-state';
import { TARGET_SCREENS } from '@/screens/notifications/target-screens';
import { markRead } from '@/services/notifications/mark-read';
import { call } from '@/stores/server-calls';
import { optionsOf } from '@/utils/options';
import { readLink } from '@domain/rules/read-link';
import type { StudioNotification } from '@domain/schemas/notification';

const EMPTY_MESSAGES = {
  all: 'Approvals, finished tasks, mentions and records assigned to you will appear here.',
  unread: 'You are all caught up.',
};

export function NotificationsScreen() {
  const { studio } = useStudio();
  const go = useGo();
  const isWide = useIsWide();
  const hasTarget = useStudioRoute().length > 1;
  const [view, setView] = useViewState<keyof typeof EMPTY_MESSAGES>('notifications', 'all');
  const [openedId, setOpenedId] = useViewState('notifications/opened', '');
  const { records, load, loadMore } = useNotifications(view);
  const unreadCount = useUnreadCount();
  const marking = useTask(() => call('markAllRead', {}));

  function open({ id, read, targetPath }: StudioNotification) {
    if (!read) markRead(studio.id, id);
    const record = readLink(targetPath)?.record;
    if (!isWide || !record || !TARGET_SCREENS.has(record.collection))
      return router.push(targetPath as Href);

    setOpenedId(id);
    go.to(`notifications/${record.collection}/${record.id}`);
  }

  return (
    <Screen
      title="Notifications"
      scrolls={false}
      actions={
        <IconButton
          icon="checkmark-done-outline"
          label="Mark all read"
          tone="lavender"
          isDisabled={unreadCount === 0 || marking.isBusy}
          onPress={marking.run}
        />
      }
    >
      <View className="px-5 pb-2">
        <Segmented
          label="Show"
          options={optionsOf(['all', 'unread'])}
          value={view}
          onChange={setView}
        />
      </View>
      <RecordList
        records={records}
        load={load}
        onEndReached={loadMore}
        renderRow={(notification) => (
          <NotificationRow
            notification={notification}
            isSelected={isWide && hasTarget && notification.id === openedId}
            onPress={() => open(notification)}
          />
        )}
        empty={<EmptyState icon="notifications-outline" message={EMPTY_MESSAGES[view]} />}
      />
    </Screen>
  );
}
