import type { Event, Notification } from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { NativeModules, Platform } from 'react-native';

import type { PushNotification } from '@/services/push/push-gateway';
import type { NotificationTray } from '@dev/client/local-push-gateway';

// On Android, notifee reads a title and a body as HTML.
const asPlainText = Platform.OS === 'android' ? escapeHtml : String;

function toPush({ id = '', title = '', body = '', data }: Notification): PushNotification {
  return { id, title, body, targetPath: String(data?.targetPath) };
}

/** notifee throws on import without its native module, as in Expo Go. */
export function findNotificationTray(): NotificationTray | undefined {
  if (!NativeModules.NotifeeApiModule) return undefined;
  const loading = import('@notifee/react-native');

  return {
    async requestPermission() {
      const { default: notifee, AuthorizationStatus } = await loading;
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async show({ id, title, body, targetPath }) {
      const { default: notifee, AndroidImportance } = await loading;
      const channelId = await notifee.createChannel({
        id: 'studio',
        name: 'Studio',
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id,
        title: asPlainText(title),
        body: asPlainText(body),
        data: { targetPath },
        android: { channelId, pressAction: { id: 'default' } },
      });
    },
    async onTap(handler) {
      const { default: notifee, EventType } = await loading;
      const onEvent = async ({ type, detail }: Event) => {
        if (type === EventType.PRESS && detail.notification) handler(toPush(detail.notification));
      };
      notifee.onForegroundEvent(onEvent);
      notifee.onBackgroundEvent(onEvent);

      // On iOS the tap that starts the app comes as an event too.
      const initial = Platform.OS === 'android' && (await notifee.getInitialNotification());
      if (initial) handler(toPush(initial.notification));
    },
  };
}
