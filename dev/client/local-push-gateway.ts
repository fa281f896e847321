import { Platform } from 'react-native';

import type { PushGateway, PushNotification } from '@/services/push/push-gateway';
import { watchNewNotifications } from '@dev/client/watch-new-notifications';

/** The part of a platform that shows notifications. */
export type NotificationTray = {
  requestPermission(): Promise<boolean>;
  show(notification: PushNotification): Promise<void>;
  onTap(handler: (notification: PushNotification) => void): void;
};

/** With no push service, the running app raises each new notification record itself. */
export function createLocalPushGateway(tray: NotificationTray): PushGateway {
  const handlers = new Set<Parameters<PushGateway['onReceive']>[0]>();
  const announce = (event: 'arrived' | 'tapped') => (notification: PushNotification) =>
    handlers.forEach((handler) => handler(notification, event));
  let stopWatching: (() => void) | undefined;
  let hearsTaps = false;

  return {
    async register() {
      if (!(await tray.requestPermission())) return null;
      stopWatching ??= watchNewNotifications(announce('arrived'));
      return `local-${Platform.OS}`;
    },
    async unregister() {
      stopWatching?.();
      stopWatching = undefined;
    },
    onReceive(handler) {
      handlers.add(handler);
      // Not sooner, or the tap that started the app would find nobody listening.
      if (!hearsTaps) tray.onTap(announce('tapped'));
      hearsTaps = true;
      return () => void handlers.delete(handler);
    },
    display: tray.show,
  };
}
