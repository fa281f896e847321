import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import type { PageQuery } from '@/services/copy/watch-page';

/** A badge stops at "9+", so ten are enough to read. */
const NEWEST_UNREAD_COUNT = 10;

const FILTERS = { all: [], unread: [['read', '==', false]] } satisfies Record<
  string,
  PageQuery['where']
>;

export function useNotifications(view: keyof typeof FILTERS, pageSize?: number) {
  const { me } = useStudio();
  return usePagedRecords(
    'notifications',
    { where: [['userId', '==', me.id], ...FILTERS[view]] },
    pageSize,
  );
}

export function useNewestUnread() {
  return useNotifications('unread', NEWEST_UNREAD_COUNT).records;
}
