import { randomUUID } from 'node:crypto';

import { type Message, messageSchema } from '@domain/schemas/conversations';
import type { Ports } from '@server/ports/ports';
import { answerMessage } from '@server/services/assistant/reply/answer-message';
import { replyRef } from '@server/services/assistant/reply/reply-document';
import { collectionRef, created, toRecord } from '@server/services/store/records';

/**
 * A conversation that is answered in this process, so with the given ports. The user's messages are
 * not stored, since the emulated trigger would race to answer them with its own.
 */
export async function openDirectChat(
  ports: Ports,
  studioId: string,
  authorId: string,
  otherIds: string[] = [],
) {
  const place = { studioId, conversationId: randomUUID() };
  await collectionRef(studioId, 'conversations')
    .doc(place.conversationId)
    .create({
      title: 'Conversation',
      createdBy: authorId,
      participantIds: [authorId, ...otherIds],
      lastMessagePreview: '',
      ownersOnly: false,
      ...created(ports.now()),
    });
  let sentAt = ports.now();

  function compose(text: string, fields: Partial<Message> = {}) {
    sentAt += 10;
    const times = { createdAt: sentAt, updatedAt: sentAt };
    return messageSchema.parse({
      id: randomUUID(),
      role: 'user',
      source: 'web',
      authorId,
      text,
      ...times,
      ...fields,
    });
  }

  const replyTo = async ({ id }: Message) => toRecord('messages', await replyRef(place, id).get());

  async function answer(message: Message) {
    await answerMessage(ports, place, message);
    return replyTo(message);
  }

  const ask = (text: string, fields?: Partial<Message>) => answer(compose(text, fields));
  return { ...place, compose, answer, replyTo, ask };
}
