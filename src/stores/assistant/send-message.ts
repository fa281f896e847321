import { type MessageContent, writeMessage } from '@/services/assistant/write-message';
import { confirmedInTime } from '@/services/records/write-record';
import { requireOnline } from '@/stores/connection-store';
import { requireOpenStudio } from '@/stores/copy-store';
import { expectSpokenReply } from '@/stores/voice/playback-store';
import { replyIdFor } from '@domain/schemas/conversations';

// A write that timed out is still queued. Sending the same again waits for it, and adds no twin.
const timedOut = new Map<string, ReturnType<typeof writeMessage>>();

/** Sends into a conversation, or into a new one. Resolves to that conversation's id. */
export async function sendMessage(conversationId: string | undefined, content: MessageContent) {
  requireOnline();
  const open = requireOpenStudio();
  const key = JSON.stringify([open, conversationId, content]);
  const write = timedOut.get(key) ?? writeMessage(open, conversationId, content);
  timedOut.delete(key);
  if (content.voiceReceipt) expectSpokenReply(replyIdFor(write.messageId));

  try {
    await confirmedInTime(write.written);
    return write.conversationId;
  } catch (error) {
    timedOut.set(key, write);
    void Promise.allSettled([write.written]).then(() => timedOut.delete(key));
    throw error;
  }
}

export function sendText(
  conversationId: string | undefined,
  text: string,
  voiceReceipt: string | null = null,
) {
  return sendMessage(conversationId, { text, mentions: [], attachments: [], voiceReceipt });
}
