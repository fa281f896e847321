import type { StudioWriter } from '@dev/seed/studio-writer';
import { type Conversation, type Message, replyIdFor } from '@domain/schemas/conversations';
import { collectionRef, toRecord } from '@server/services/store/records';

/** Writes an empty conversation, and returns the means to fill it. */
export async function addConversation(
  { studio, add, addAll }: StudioWriter,
  createdBy: string,
  fields: Partial<Conversation> = {},
) {
  const { id } = await add('conversations', {
    title: 'Studio notes',
    createdBy,
    participantIds: [createdBy],
    lastMessagePreview: '',
    ownersOnly: false,
    ...fields,
  });
  const asked = { role: 'user', authorId: createdBy, source: 'web' } as const;
  const replyRef = (messageId: string) =>
    collectionRef(studio.id, 'messages', id).doc(replyIdFor(messageId));

  return {
    id,
    replyRef,
    replyTo: async (messageId: string) => toRecord('messages', await replyRef(messageId).get()),
    /** A message, which the server answers. */
    say: (message: Partial<Message>) => add('messages', { ...asked, ...message }, id),
    /** Messages that come with their replies, so that the server adds none. */
    addTurns: (turns: { question: Partial<Message> & { id: string }; reply: Partial<Message> }[]) =>
      addAll(
        'messages',
        turns.flatMap(({ question, reply }) => [
          { ...asked, ...question },
          { ...asked, role: 'assistant' as const, id: replyIdFor(question.id), ...reply },
        ]),
        id,
      ),
  };
}
