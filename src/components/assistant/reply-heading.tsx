import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { PlayReplyButton } from '@/components/voice/play-reply-button';
import { copyText } from '@/services/feedback/copy-text';
import { plainText } from '@domain/rules/message-text';
import type { Message } from '@domain/schemas/conversations';

type ReplyHeadingProps = {
  conversationId: string;
  /** Absent until the reply has ended. */
  reply: Message | undefined;
};

export function ReplyHeading({ conversationId, reply }: ReplyHeadingProps) {
  return (
    <View className="-my-3 -mr-2.5 min-h-11 flex-row items-center">
      <Icon name="sparkles" tone="lavender" size={14} />
      <Text variant="eyebrow" tone="lavender" className="flex-1 pl-1.5">
        Lintel
      </Text>
      {reply?.voiceReceipt ? (
        <PlayReplyButton conversationId={conversationId} replyId={reply.id} />
      ) : null}
      {reply?.text ? (
        <IconButton
          icon="copy-outline"
          label="Copy reply"
          tone="faint"
          onPress={() => copyText(plainText(reply.text), 'Copied')}
        />
      ) : null}
    </View>
  );
}
