import { View } from 'react-native';

import { ConversationRow } from '@/components/assistant/conversation-row';
import { RecordList } from '@/components/layout/record-list';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { useConversations } from '@/hooks/assistant/use-conversations';
import { useGo } from '@/hooks/use-go';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { useViewState } from '@/hooks/use-view-state';

export function ConversationsScreen() {
  const [search, setSearch] = useViewState('conversations', '');
  const { matches, load, loadMore, isSearchingOlder } = useConversations(search);
  const selectedId = useStudioRoute()[1];
  const go = useGo();
  const hasNone = load.isLoaded && matches.length === 0 && search === '';
  const start = () => go.to('assistant/new');

  return (
    <Screen
      title="Assistant"
      scrolls={false}
      actions={<IconButton isSolid icon="add" label="New conversation" onPress={start} />}
    >
      {!hasNone && (
        <View className="px-5 pb-2">
          <SearchField label="Search conversations" value={search} onChange={setSearch} />
        </View>
      )}
      <RecordList
        records={matches}
        load={load}
        onEndReached={loadMore}
        renderRow={(conversation) => (
          <ConversationRow
            conversation={conversation}
            isSelected={conversation.id === selectedId}
          />
        )}
        empty={
          search.trim() ? (
            <EmptyState
              icon="search-outline"
              message={`No ${isSearchingOlder ? 'recent ' : ''}conversation has that in its title.`}
            />
          ) : (
            <EmptyState
              icon="sparkles-outline"
              message="No conversations yet. Ask about your leads, projects and deadlines, or say what to do."
            >
              <Button icon="add" label="Start a conversation" onPress={start} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
