import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

import { TurnView } from '@/components/assistant/turn-view';
import { ListCell } from '@/components/layout/list-cell';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFollowEnd } from '@/hooks/assistant/use-follow-end';
import type { Thread } from '@/hooks/assistant/use-thread';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStudio } from '@/hooks/use-studio';
import { startOfTurn, type Turn } from '@domain/rules/thread';

const FROM_BOTTOM = { startRenderingFromBottom: true };
/** Far enough that the next page is in place before a steady scroll reaches the top. */
const LOAD_AHEAD_SCREENS = 1.5;
/** Replies are dear to draw, and each page of older ones has the list draw all its rows again. */
const DRAW_AHEAD_PX = 120;
// On web any scroll counts as a drag, so a growing reply would take the focus from the composer.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

type ThreadListProps = { conversationId: string; thread: Thread };

export function ThreadList({ conversationId, thread }: ThreadListProps) {
  const { turns, hasOlder, loadOlder } = thread;
  const { me } = useStudio();
  const isOnline = useIsOnline();
  const { listRef, isFollowing, goToEnd, onScroll, onResize } = useFollowEnd<Turn>();

  const latest = turns.at(-1);
  const onNewTurn = useEffectEvent(() => {
    if (latest?.question?.authorId === me.id) goToEnd();
  });
  useEffect(() => onNewTurn(), [latest?.id]);

  return (
    <View role="region" aria-label="Messages" className="flex-1">
      <FlashList
        ref={listRef}
        data={turns}
        CellRendererComponent={ListCell}
        keyExtractor={(turn) => turn.id}
        renderItem={({ item, index }) => (
          <TurnView
            conversationId={conversationId}
            id={item.id}
            question={item.question}
            reply={item.reply}
            previousAt={startOfTurn(turns[index - 1])}
            isLatest={item === latest}
          />
        )}
        ListHeaderComponent={
          <View className="min-h-10 items-center justify-center px-5">
            {hasOlder && (
              <Text variant="caption">
                {isOnline ? 'Loading earlier messages' : 'Earlier messages need a connection'}
              </Text>
            )}
          </View>
        }
        drawDistance={DRAW_AHEAD_PX}
        maintainVisibleContentPosition={FROM_BOTTOM}
        onStartReached={loadOlder}
        onStartReachedThreshold={LOAD_AHEAD_SCREENS}
        onScroll={onScroll}
        onContentSizeChange={onResize}
        onLayout={onResize}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      {!isFollowing && (
        <View className="absolute bottom-3 self-center rounded-full border border-edge bg-card">
          <IconButton icon="arrow-down" label="Jump to latest" onPress={goToEnd} />
        </View>
      )}
    </View>
  );
}
