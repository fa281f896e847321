import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';

const PENDING_PAGE_SIZE = 100;

/** The proposals that the user can see. `mine` are those that they can approve. */
export function usePendingActions() {
  const { me } = useStudio();
  const page = usePagedRecords(
    'actions',
    {
      where: [
        ['readerIds', 'array-contains', me.id],
        ['state', '==', 'proposed'],
      ],
    },
    PENDING_PAGE_SIZE,
  );
  return { ...page, mine: page.records.filter((action) => action.approverIds.includes(me.id)) };
}
