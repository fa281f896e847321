import { View } from 'react-native';

import { Reply } from '@/components/assistant/reply';
import { UserMessage } from '@/components/assistant/user-message';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-studio';
import { dayIn, formatNearDay } from '@domain/rules/dates';
import { isAddressedToColleague } from '@domain/rules/mentions';
import { startOfTurn, type Turn } from '@domain/rules/thread';

type TurnViewProps = Turn & { conversationId: string; previousAt: number; isLatest: boolean };

/** Takes the messages one by one, so that a turn whose messages have not changed is not redrawn. */
export function TurnView({
  conversationId,
  id,
  question,
  reply,
  previousAt,
  isLatest,
}: TurnViewProps) {
  const { studio, today } = useStudio();
  const day = dayIn(studio.timeZone, startOfTurn({ question, reply }));
  const isAnswered = !question || reply || !isAddressedToColleague(question);

  return (
    <View className="w-full max-w-3xl gap-4 self-center px-5 pb-4">
      {day !== dayIn(studio.timeZone, previousAt) && (
        <Text variant="eyebrow" tone="faint" className="text-center">
          {formatNearDay(day, today)}
        </Text>
      )}
      {question && <UserMessage message={question} />}
      {isAnswered && (
        <Reply
          id={id}
          conversationId={conversationId}
          question={question}
          reply={reply}
          isLatest={isLatest}
        />
      )}
    </View>
  );
}
