import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import type { PageQuery } from '@/services/copy/watch-page';

/** A badge stops at "9+", so ten are enough to read. */
const NEWEST_UNREAD_COUNT = 10;

const FILTERS = { all: [], unread: [['read', '==', false]] } satisfies Record<
  string,
  PageQuery['where']
>;

function useOwnNotifications(where: PageQuery['where'] = [], pageSize?: number) {
  const { me } = useStudio();
  return usePagedRecords('notifications', { where: [['userId', '==', me.id], ...where] }, pageSize);
}

export function useNotifications(view: keyof typeof FILTERS) {
  return useOwnNotifications(FILTERS[view]);
}

export function useLatestNotification(targetPath: string) {
  return useOwnNotifications([['targetPath', '==', targetPath]], 1).records[0];
}

export function useNewestUnread() {
  return useOwnNotifications(FILTERS.unread, NEWEST_UNREAD_COUNT).records;
}
