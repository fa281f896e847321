import { useAppState } from '@react-native-community/hooks';
import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useNewestUnread } from '@/hooks/notifications/use-notifications';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStudio } from '@/hooks/use-studio';
import { markRead } from '@/services/notifications/mark-read';

/** Marks a notification as read while its target is on screen. A component, so that nothing else redraws. */
export function SeenNotifications() {
  const studioId = useStudio().studio.id;
  const unread = useNewestUnread();
  const pathname = usePathname();
  const isInView = useAppState() === 'active';
  const isOnline = useIsOnline();
  // A refused write brings its notification back, which must not start another.
  const triedIds = useRef(new Set<string>());

  useEffect(() => {
    if (!isInView || !isOnline) return;
    for (const { id, targetPath } of unread) {
      if (targetPath !== pathname || triedIds.current.has(id)) continue;
      triedIds.current.add(id);
      markRead(studioId, id);
    }
  }, [unread, pathname, isInView, isOnline, studioId]);

  return null;
}
