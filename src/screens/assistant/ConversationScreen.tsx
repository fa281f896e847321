import { useState } from 'react';

import { Composer } from '@/components/assistant/composer';
import { ConversationSheet } from '@/components/assistant/conversation-sheet';
import { ThreadList } from '@/components/assistant/thread-list';
import { Screen, ScreenBody } from '@/components/layout/screen';
import { LiveRecordGate } from '@/components/records/record-gate';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { useConversations } from '@/hooks/assistant/use-conversations';
import { useSender } from '@/hooks/assistant/use-sender';
import { type Thread, useThread } from '@/hooks/assistant/use-thread';
import { useGo } from '@/hooks/use-go';
import { useRecords } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { quitConversation } from '@/stores/assistant/quit-conversation';
import { call } from '@/stores/server-calls';
import { firstName, joinFacts } from '@domain/rules/words';
import type { Conversation } from '@domain/schemas/conversations';

/** Keeps the saved list current, so that a conversation begun by the mic or a link is found offline. */
function KeepListed() {
  useConversations('');
  return null;
}

type OpenConversationProps = { conversation: Conversation; thread: Thread };

function OpenConversation({ conversation, thread }: OpenConversationProps) {
  const { id: conversationId, title, participantIds, ownersOnly } = conversation;
  const { me } = useStudio();
  const go = useGo();
  const sender = useSender(conversation);
  const [showsOptions, setShowsOptions] = useState(false);
  const quitting = useTask(() => quitConversation(conversation, () => go.back('assistant')));
  const stopping = useTask((messageId: string) => call('stopReply', { conversationId, messageId }));

  const others = useRecords('members')
    .filter(({ id, active }) => active && id !== me.id && participantIds.includes(id))
    .map(({ name }) => firstName(name));
  const beingAnswered = thread.turns.find(
    ({ reply }) => reply?.state === 'streaming' && reply.authorId === me.id,
  )?.question;

  return (
    <Screen
      eyebrow={joinFacts(
        others.length > 0 ? `With ${others.join(', ')}` : 'Private',
        ownersOnly && 'Owners only',
      )}
      title={title}
      backTo="assistant"
      scrolls={false}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          label="Conversation options"
          onPress={() => setShowsOptions(true)}
        />
      }
    >
      {thread.load.isLoaded ? (
        <ThreadList conversationId={conversationId} thread={thread} />
      ) : (
        <ScreenBody>
          <Loaded load={thread.load} skeletonRows={2} />
        </ScreenBody>
      )}
      <Composer sender={sender} onStop={beingAnswered && (() => stopping.run(beingAnswered.id))} />
      <KeepListed />
      {showsOptions && (
        <ConversationSheet
          conversation={conversation}
          onClose={() => setShowsOptions(false)}
          onQuit={quitting.run}
        />
      )}
    </Screen>
  );
}

type ConversationScreenProps = { id: string };

export function ConversationScreen({ id }: ConversationScreenProps) {
  // Above the gate, so that the messages load while the conversation does.
  const thread = useThread(id);
  return (
    <LiveRecordGate collection="conversations" id={id}>
      {(conversation) => <OpenConversation conversation={conversation} thread={thread} />}
    </LiveRecordGate>
  );
}
