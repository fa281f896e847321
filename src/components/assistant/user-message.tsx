import { View } from 'react-native';

import { SentAttachment } from '@/components/assistant/sent-attachment';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { MENTION_KINDS } from '@/constants/assistant';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { recordPath } from '@domain/contracts/paths';
import { dayIn, formatMoment } from '@domain/rules/dates';
import { splitAtMentions } from '@domain/rules/mentions';
import { joinFacts } from '@domain/rules/words';
import type { Mention, Message } from '@domain/schemas/conversations';

type MentionTextProps = { mention: Mention };

function MentionText({ mention: { type, id, label } }: MentionTextProps) {
  const { studio } = useStudio();
  if (type === 'member') return <Text tone="teal">@{label}</Text>;
  return (
    <TextLink href={recordPath(studio.id, MENTION_KINDS[type].collection, id)}>@{label}</TextLink>
  );
}

type UserMessageProps = { message: Message };

/** What a person wrote, shown as written and never as markdown. */
export function UserMessage({ message }: UserMessageProps) {
  const { studio, me } = useStudio();
  const { authorId, text, attachments, voiceReceipt, createdAt } = message;
  const author = useRecord('members', authorId);
  const isMine = authorId === me.id;
  const time = formatMoment(studio.timeZone, createdAt, dayIn(studio.timeZone, createdAt));

  return (
    <View className={`gap-1.5 ${isMine ? 'items-end pl-8' : 'items-start pr-8'}`}>
      <Text variant="caption" tone="faint" className="px-1">
        {joinFacts(
          isMine ? 'You' : (author?.name ?? 'A colleague'),
          voiceReceipt && 'by voice',
          time,
        )}
      </Text>
      {attachments.length > 0 && (
        <View
          className={`max-w-full flex-row flex-wrap items-end gap-2 ${isMine ? 'justify-end' : ''}`}
        >
          {attachments.map((file) => (
            <SentAttachment key={file.path} file={file} />
          ))}
        </View>
      )}
      {text !== '' && (
        <View
          className={`max-w-full rounded-2xl px-4 py-2.5 ${isMine ? 'rounded-tr-md bg-lavender/15' : 'rounded-tl-md border border-hairline bg-card'}`}
        >
          <Text selectable>
            {splitAtMentions(message).map((piece, index) =>
              piece.mention ? <MentionText key={index} mention={piece.mention} /> : piece.text,
            )}
          </Text>
        </View>
      )}
    </View>
  );
}
