import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import type { PageQuery } from '@/services/copy/watch-page';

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
