import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';

/** A badge stops at "9+", so ten are enough to read. */
const COUNT_LIMIT = 10;

export function useUnreadCount() {
  const { me } = useStudio();
  return usePagedRecords(
    'notifications',
    {
      where: [
        ['userId', '==', me.id],
        ['read', '==', false],
      ],
    },
    COUNT_LIMIT,
  ).records.length;
}
