import { previewOf } from '@domain/rules/message-text';
import type { Conversation, Message } from '@domain/schemas/conversations';
import { commitOptimistically } from '@server/services/store/commit-optimistically';
import { collectionRef, type Scope, toRecord, touched } from '@server/services/store/records';

type Previewed = Pick<Message, 'role' | 'text' | 'attachments' | 'createdAt'>;

/** Null where the conversation already shows this message or a later one. */
export function previewFields(conversation: Conversation, message: Previewed) {
  const lastMessagePreview = previewOf(message);
  if (!lastMessagePreview || message.createdAt <= conversation.lastMessageAt) return null;
  return { lastMessagePreview, lastMessageAt: message.createdAt };
}

/** Shows a finished reply in the conversation list, unless a later message is there. */
export function previewReply(
  { studio }: Scope,
  conversationId: string,
  question: Pick<Message, 'createdAt'>,
  text: string,
) {
  const createdAt = question.createdAt + 1;

  return commitOptimistically(async (batch) => {
    const stored = await collectionRef(studio.id, 'conversations').doc(conversationId).get();
    const conversation = toRecord('conversations', stored);
    const fields =
      conversation &&
      previewFields(conversation, { role: 'assistant', text, attachments: [], createdAt });
    if (fields)
      batch.update(stored.ref, { ...fields, ...touched() }, { lastUpdateTime: stored.updateTime });
  });
}
