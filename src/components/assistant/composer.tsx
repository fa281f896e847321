import { useEffect, useRef } from 'react';
import { Platform, type TextInput, View } from 'react-native';

import { AttachButton } from '@/components/assistant/attach-button';
import { DraftAttachments } from '@/components/assistant/draft-attachments';
import { MentionSheet } from '@/components/assistant/mention-sheet';
import { MessageField } from '@/components/assistant/message-field';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { MicButton } from '@/components/voice/mic-button';
import { useMentionInput } from '@/hooks/assistant/use-mention-input';
import type { Sender } from '@/hooks/assistant/use-sender';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsWide } from '@/hooks/use-is-wide';
import { useStudio } from '@/hooks/use-studio';
import { readDraft, useDraftStore } from '@/stores/assistant/draft-store';
import { draftProblem } from '@/stores/assistant/send-draft';
import { isAddressedToColleague } from '@domain/rules/mentions';

type ComposerProps = {
  sender: Sender;
  /** Present while a reply to the user is being written. */
  onStop?: () => void;
};

export function Composer({ sender, onStop }: ComposerProps) {
  const { draftKey } = sender;
  const { me } = useStudio();
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const fieldRef = useRef<TextInput>(null);
  const draft = useDraftStore((drafts) => readDraft(draftKey, drafts));
  const { onChangeText, startMention, sheet } = useMentionInput(draftKey, draft);

  const isMentioning = sheet !== null;
  useEffect(() => {
    const field = fieldRef.current;
    // Typing goes on where it left off, once the sheet has let go of the focus.
    if (isMentioning) return () => void setTimeout(() => field?.focus());
  }, [isMentioning]);

  const { text, attachments } = draft;
  const problem = draftProblem(draft) ?? attachments.find(({ error }) => error)?.error;
  const isEmpty = text.trim() === '' && attachments.length === 0;
  const isReady = !isEmpty && !problem && attachments.every(({ stored }) => stored);
  const canSend = isOnline && isReady && !sender.isStarting;

  return (
    <View className="w-full max-w-3xl gap-2 self-center px-3 pb-3 pt-1">
      {problem ? (
        <Text role="alert" variant="caption" tone="red" className="px-2">
          {problem}
        </Text>
      ) : null}
      {isAddressedToColleague({ ...draft, authorId: me.id }) && (
        <Text variant="caption" className="px-2">
          This is for a colleague, so the assistant will stay quiet.
        </Text>
      )}
      <View className="overflow-hidden rounded-3xl border border-edge bg-well web:focus-within:border-lavender">
        <DraftAttachments draftKey={draftKey} attachments={attachments} />
        <MessageField
          ref={fieldRef}
          value={text}
          placeholder={isOnline ? 'Ask, or say what to do' : 'Reconnect to send messages'}
          isDisabled={!isOnline}
          autoFocus={isWide && Platform.OS === 'web'}
          onChangeText={onChangeText}
          onSubmit={() => canSend && sender.sendDraft()}
        />
        <View className="flex-row items-center px-1.5 pb-1.5">
          <AttachButton draftKey={draftKey} isDisabled={!isOnline} />
          <IconButton
            icon="at"
            label="Mention"
            tone="soft"
            isDisabled={!isOnline}
            onPress={startMention}
          />
          <View className="flex-1 flex-row justify-end gap-1">
            <MicButton
              look="plain"
              label="Hold to record"
              onSend={sender.sendTranscript}
              isDisabled={!isOnline}
            />
            {onStop && isEmpty ? (
              <IconButton
                isSolid
                icon="stop"
                label="Stop"
                isDisabled={!isOnline}
                onPress={onStop}
              />
            ) : (
              <IconButton
                isSolid
                icon="arrow-up"
                label="Send"
                isDisabled={!canSend}
                onPress={sender.sendDraft}
              />
            )}
          </View>
        </View>
      </View>
      {sheet && <MentionSheet {...sheet} />}
    </View>
  );
}
