import type { PushNotification } from '@/services/push/push-gateway';
import type { NotificationTray } from '@dev/client/local-push-gateway';

/** The browser's own notifications. Safari on a phone has none. */
export function findNotificationTray(): NotificationTray | undefined {
  if (!('Notification' in window)) return undefined;
  let tapHandler: ((notification: PushNotification) => void) | undefined;

  return {
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    async show(notification) {
      const { id, title, body } = notification;
      // The tag makes several open tabs show it once.
      const shown = new Notification(title, { body, tag: id });
      shown.onclick = () => {
        window.focus();
        shown.close();
        tapHandler?.(notification);
      };
    },
    onTap: (handler) => void (tapHandler = handler),
  };
}
