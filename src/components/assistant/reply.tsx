import { useRecyclingState } from '@shopify/flash-list';
import { View } from 'react-native';

import { ReplyActions } from '@/components/assistant/reply-actions';
import { ReplyFailure } from '@/components/assistant/reply-failure';
import { ReplyHeading } from '@/components/assistant/reply-heading';
import { Suggestions } from '@/components/assistant/suggestions';
import { ThinkingDots } from '@/components/assistant/thinking-dots';
import { MarkdownText } from '@/components/ui/markdown-text';
import { useRevealedText } from '@/hooks/assistant/use-revealed-text';
import { useNow } from '@/hooks/use-now';
import { useTask } from '@/hooks/use-task';
import { sendText } from '@/stores/assistant/send-message';
import { replyProblem, type Turn } from '@domain/rules/thread';

type ReplyProps = Turn & { conversationId: string; isLatest: boolean };

/**
 * The assistant's side of a turn, from the wait for its first word to its cards and choices.
 * The list recycles it for other turns, so whatever holds state goes by `id`.
 */
export function Reply({ conversationId, id, question, reply, isLatest }: ReplyProps) {
  const nowMs = useNow();
  // The wait is counted here and not from the message's time, since the device's clock may be wrong.
  const [shownAtMs] = useRecyclingState(nowMs, [id]);
  const problem = replyProblem(reply, nowMs - shownAtMs);
  const isWriting = !problem && (!reply || reply.state === 'streaming');
  const { shown, isRevealing } = useRevealedText(id, reply?.text ?? '', isWriting);
  const choosing = useTask((text: string) => sendText(conversationId, text));

  return (
    <View role="article" aria-label="Reply" className="gap-3">
      <ReplyHeading conversationId={conversationId} reply={isWriting ? undefined : reply} />
      {(shown !== '' || isWriting) && (
        <View aria-live={isLatest ? 'polite' : 'off'} aria-busy={isRevealing} className="gap-1">
          {shown !== '' && <MarkdownText>{shown}</MarkdownText>}
          {isWriting && <ThinkingDots />}
        </View>
      )}
      {reply && reply.actionIds.length > 0 && (
        <ReplyActions key={`actions/${id}`} replyId={reply.id} actionIds={reply.actionIds} />
      )}
      {problem && (
        <ReplyFailure key={id} conversationId={conversationId} question={question} {...problem} />
      )}
      {reply && isLatest && !isRevealing && (
        <Suggestions prompts={reply.choices} onSend={choosing.run} />
      )}
    </View>
  );
}
