import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { call } from '@/stores/server-calls';
import { REPLY_MAX_SEC } from '@domain/limits/assistant';
import type { Message } from '@domain/schemas/conversations';

type ReplyFailureProps = {
  conversationId: string;
  question: Message | undefined;
  message: string;
  isError: boolean;
};

/** Only the asker gets Retry, since a reply acts with their rights. */
export function ReplyFailure({ conversationId, question, message, isError }: ReplyFailureProps) {
  const { me } = useStudio();
  const retrying = useTask((messageId: string) =>
    call('retryReply', { conversationId, messageId }, REPLY_MAX_SEC * 1000),
  );

  return (
    <Notice message={message} accent={isError ? 'red' : 'soft'}>
      {question?.authorId === me.id && (
        <Button
          look="outline"
          icon="refresh"
          label="Retry"
          onPress={() => retrying.run(question.id)}
          isBusy={retrying.isBusy}
          className="self-start"
        />
      )}
    </Notice>
  );
}
