import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';
import { Platform } from 'react-native';

import { firebase } from '@/services/firebase/client';
import { newId } from '@/services/firebase/new-id';
import { collectionPath } from '@domain/collections';
import { titleFrom } from '@domain/rules/message-text';
import type { Message } from '@domain/schemas/conversations';

export type MessageContent = Pick<Message, 'text' | 'mentions' | 'attachments' | 'voiceReceipt'>;

/** Appends a message. With no conversation given it starts one, in the same batch. */
export function writeMessage(
  { studioId, userId }: { studioId: string; userId: string },
  existingId: string | undefined,
  content: MessageContent,
) {
  const { db } = firebase();
  const batch = writeBatch(db);
  const times = { createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
  const conversationId = existingId ?? newId();
  const messageId = newId();

  if (!existingId) {
    batch.set(doc(db, collectionPath(studioId, 'conversations'), conversationId), {
      title: titleFrom(content),
      createdBy: userId,
      participantIds: [userId],
      lastMessagePreview: '',
      ownersOnly: false,
      ...times,
    });
  }
  batch.set(doc(db, collectionPath(studioId, 'messages', conversationId), messageId), {
    ...content,
    role: 'user',
    authorId: userId,
    source: Platform.OS === 'web' ? 'web' : 'mobile',
    ...times,
  });
  return { conversationId, messageId, written: batch.commit() };
}
