import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';

const PENDING_PAGE_SIZE = 100;

/** The proposals that the user can see. */
export function usePendingActions() {
  const { me } = useStudio();
  return usePagedRecords(
    'actions',
    {
      where: [
        ['readerIds', 'array-contains', me.id],
        ['state', '==', 'proposed'],
      ],
    },
    PENDING_PAGE_SIZE,
  );
}
