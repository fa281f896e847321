import { previewOf } from '@domain/rules/message-text';
import type { Message } from '@domain/schemas/conversations';
import { commitOptimistically } from '@server/services/store/commit-optimistically';
import { collectionRef, type Scope, toRecord, touched } from '@server/services/store/records';

type Previewed = Pick<Message, 'role' | 'text' | 'attachments' | 'createdAt'>;

/** Shows a message in the conversation list, unless a later one is there. */
export function previewMessage({ studio }: Scope, conversationId: string, message: Previewed) {
  const fields = { lastMessagePreview: previewOf(message), lastMessageAt: message.createdAt };

  return commitOptimistically(async (batch) => {
    const stored = await collectionRef(studio.id, 'conversations').doc(conversationId).get();
    const conversation = toRecord('conversations', stored);
    if (conversation && fields.lastMessagePreview && message.createdAt > conversation.lastMessageAt)
      batch.update(stored.ref, { ...fields, ...touched() }, { lastUpdateTime: stored.updateTime });
  });
}

export function previewReply(
  scope: Scope,
  conversationId: string,
  question: Pick<Message, 'createdAt'>,
  text: string,
) {
  return previewMessage(scope, conversationId, {
    role: 'assistant',
    text,
    attachments: [],
    createdAt: question.createdAt + 1,
  });
}
