import { watchPage } from '@/services/copy/watch-page';
import { useSessionStore } from '@/stores/session-store';
import type { StudioNotification } from '@domain/schemas/notification';

/** Of a larger burst, only the newest are raised. */
const WINDOW_SIZE = 5;

type OnNew = (notification: StudioNotification) => void;

function watchStudio(userId: string, studioId: string, onNew: OnNew) {
  let known: { ids: Set<string>; sinceMs: number } | undefined;

  return watchPage(studioId, 'notifications', { where: [['userId', '==', userId]] }, WINDOW_SIZE, {
    onValue(records) {
      // The first answer holds only old ones. `sinceMs` keeps out any that a delete lets into the window.
      known ??= { ids: new Set(records.map(({ id }) => id)), sinceMs: records[0]?.createdAt ?? 0 };
      for (const record of records) {
        if (!known.ids.has(record.id) && !record.read && record.createdAt >= known.sinceMs)
          onNew(record);
        known.ids.add(record.id);
      }
    },
    onError: (error) => console.warn('Stopped raising notifications for a studio', error),
  });
}

/** Follows whoever is signed in, through all their studios. Returns the function that stops it. */
export function watchNewNotifications(onNew: OnNew) {
  let watched = '';
  let stops: (() => void)[] = [];

  function follow() {
    const { id = '', studioIds = [] } = useSessionStore.getState().profile ?? {};
    const wanted = [id, ...studioIds].join();
    if (wanted === watched) return;

    watched = wanted;
    stops.forEach((stop) => stop());
    stops = studioIds.map((studioId) => watchStudio(id, studioId, onNew));
  }
  follow();
  const unsubscribe = useSessionStore.subscribe(follow);
  return () => [unsubscribe, ...stops].forEach((stop) => stop());
}
