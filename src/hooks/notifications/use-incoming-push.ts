import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { appServices } from '@/services/app-services';
import { markRead } from '@/services/notifications/mark-read';
import type { PushNotification } from '@/services/push/push-gateway';
import { useCopyStore } from '@/stores/copy-store';
import { usePushStore } from '@/stores/push-store';
import { wayTo } from '@/utils/way-to';
import { readLink } from '@domain/rules/read-link';

function openTarget({ id, targetPath }: PushNotification) {
  const link = readLink(targetPath);
  if (!link) return;
  markRead(link.studioId, id);
  const { move, href } = wayTo(targetPath, useCopyStore.getState().studioId);
  router[move](href);
}

/** Shows a push that arrives while the app runs, and opens the target of one that is tapped. */
export function useIncomingPush() {
  const { pushGateway } = appServices();
  const pathname = usePathname();

  const show = useEffectEvent((notification: PushNotification) => {
    const isOnScreen = AppState.currentState === 'active' && pathname === notification.targetPath;
    if (isOnScreen || usePushStore.getState().status !== 'on') return;
    pushGateway
      ?.display(notification)
      .catch((error: unknown) => console.warn('Could not show a notification', error));
  });

  useEffect(
    () =>
      pushGateway?.onReceive((notification, event) =>
        event === 'tapped' ? openTarget(notification) : show(notification),
      ),
    [pushGateway],
  );
}
