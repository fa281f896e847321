import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { showErrorToast } from '@/services/feedback/toast';
import { changeDraft, draftKey, readDraft } from '@/stores/assistant/draft-store';
import { sendDraft } from '@/stores/assistant/send-draft';
import { sendText } from '@/stores/assistant/send-message';
import type { Transcript } from '@domain/contracts/conversations';
import type { Conversation } from '@domain/schemas/conversations';

type Send = () => Promise<string | null>;

/** The ways to send into a conversation, or to start one where none is given. */
export function useSender(conversation?: Conversation, onStarted?: (id: string) => void) {
  const key = draftKey(useStudio().studio.id, conversation?.id);
  const starting = useTask(async (send: Send) => {
    const id = await send();
    if (id) onStarted?.(id);
  });

  // Within a conversation, a message need not wait for the one before it.
  const run = (send: Send) =>
    void (conversation ? send().catch(showErrorToast) : starting.run(send));
  const sendOwnDraft = () => run(() => sendDraft(key, conversation));

  return {
    draftKey: key,
    isStarting: starting.isBusy,
    sendDraft: sendOwnDraft,
    /** For a tapped suggestion. The draft stays as it is. */
    sendText: (text: string) => run(() => sendText(conversation?.id, text)),
    /** Spoken words go with whatever is already typed, mentioned or attached. */
    async sendTranscript({ text, receipt }: Transcript) {
      changeDraft(key, {
        text: `${readDraft(key).text.trim()} ${text}`.trim(),
        voiceReceipt: receipt,
      });
      sendOwnDraft();
    },
  };
}

export type Sender = ReturnType<typeof useSender>;
