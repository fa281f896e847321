import { Timestamp } from 'firebase-admin/firestore';

import { HISTORY_MAX_MESSAGES } from '@domain/limits/assistant';
import type { Message } from '@domain/schemas/conversations';
import type { Ports } from '@server/ports/ports';
import { memorySchema, withoutOpenQuestions } from '@server/services/assistant/memory';
import type { Place } from '@server/services/assistant/reply/reply-document';
import { collectionRef, toRecord } from '@server/services/store/records';

/** The interpreter needs only the last reply's memory, and files that were just sent. */
const INTERPRETER_HISTORY_MESSAGES = 4;

export async function readHistory(ports: Ports, place: Place, message: Message) {
  const { docs } = await collectionRef(place.studioId, 'messages', place.conversationId)
    .where('createdAt', '<', Timestamp.fromMillis(message.createdAt))
    .orderBy('createdAt', 'desc')
    .limit(ports.chatModel ? HISTORY_MAX_MESSAGES : INTERPRETER_HISTORY_MESSAGES)
    .get();

  const lastReply = docs.find((document) => document.get('role') === 'assistant');
  const memory = memorySchema.safeParse(lastReply?.get('memory')).data ?? memorySchema.parse({});
  const isNextWord = lastReply === docs[0] && lastReply?.get('authorId') === message.authorId;
  return {
    history: docs.flatMap((document) => toRecord('messages', document) ?? []).reverse(),
    memory: isNextWord ? memory : withoutOpenQuestions(memory),
  };
}
