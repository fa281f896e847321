import type { MessageRef } from '@domain/contracts/assistant';
import { Refusal } from '@domain/contracts/errors';
import { answerMessage } from '@server/services/assistant/reply/answer-message';
import { endReply, replyRef } from '@server/services/assistant/reply/reply-document';
import { requireConversation } from '@server/services/conversations/require-conversation';
import { collectionRef, toRecord } from '@server/services/store/records';
import type { StudioContext } from '@server/services/studio/context';

/** A reply acts with its asker's rights, so only the asker may stop it or run it again. */
async function requireOwnMessage(
  context: StudioContext,
  { conversationId, messageId }: MessageRef,
) {
  const { studio, me } = context;
  const [, stored] = await Promise.all([
    requireConversation(context, conversationId),
    collectionRef(studio.id, 'messages', conversationId).doc(messageId).get(),
  ]);
  const message = toRecord('messages', stored);

  if (message?.role !== 'user') throw new Refusal('not-found', 'That message no longer exists.');
  if (message.authorId !== me.id)
    throw new Refusal('permission-denied', 'Only the person who asked can do this.');
  return { message, place: { studioId: studio.id, conversationId } };
}

export async function stopReply(context: StudioContext, ref: MessageRef) {
  const { message, place } = await requireOwnMessage(context, ref);
  await endReply(replyRef(place, message.id), { state: 'stopped', error: null });
}

/** Answers again where the reply failed, was stopped or never began. */
export async function retryReply(context: StudioContext, ref: MessageRef) {
  const { message, place } = await requireOwnMessage(context, ref);
  const reply = await replyRef(place, message.id).get();
  if (['streaming', 'done'].includes(reply.get('state'))) return;

  await answerMessage(context.ports, place, message, reply.updateTime);
}
