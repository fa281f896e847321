import type { Conversation, Message } from '@domain/schemas/conversations';
import { bringInMentioned } from '@server/services/conversations/bring-in-mentioned';
import { commitOptimistically } from '@server/services/store/commit-optimistically';
import { collectionRef, toRecord, touched } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

/**
 * The conversation with the colleagues whom a message mentions; a repeat changes nothing.
 * Null where the conversation is gone, or the author is no longer in it.
 */
export function admitMentioned(
  context: StudioContext,
  conversationId: string,
  message: Message,
): Promise<Conversation | null> {
  return commitOptimistically(async (batch) => {
    const stored = await collectionRef(context.studio.id, 'conversations')
      .doc(conversationId)
      .get();
    const conversation = toRecord('conversations', stored);
    if (!conversation?.participantIds.includes(message.authorId)) return null;

    const changes = await bringInMentioned(batch, context, conversation, message);
    // The precondition keeps a member from joining while a reply marks this for owners only.
    if (changes)
      batch.update(stored.ref, { ...changes, ...touched() }, { lastUpdateTime: stored.updateTime });
    return { ...conversation, ...changes };
  });
}
