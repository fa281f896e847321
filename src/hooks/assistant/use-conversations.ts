import { useEffect } from 'react';

import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import { conversationsOf } from '@/services/assistant/conversations-query';
import { searchRecords } from '@domain/queries/search';

/** The user's conversations whose titles match, newest first. */
export function useConversations(search: string) {
  const { me } = useStudio();
  const { records, load, hasMore, loadMore } = usePagedRecords(
    'conversations',
    conversationsOf(me.id),
  );

  // Firestore cannot search text, so a search reads on until it has seen every title.
  const isSearchingOlder = search.trim() !== '' && hasMore;
  useEffect(() => {
    if (isSearchingOlder) loadMore();
  }, [isSearchingOlder, loadMore]);

  return { matches: searchRecords(records, search), load, loadMore, isSearchingOlder };
}
