import type { CollectionSpec } from '@domain/collections/spec';
import { conversationSchema, messageSchema } from '@domain/schemas/conversations';

export const conversationsCollections = {
  conversations: {
    schema: conversationSchema,
    noun: 'conversation',
    titleField: 'title',
    readers: 'listed',
    caching: 'paged',
    route: 'assistant',
  },
  messages: {
    schema: messageSchema,
    noun: 'message',
    readers: 'listed',
    caching: 'paged',
    parent: 'conversations',
  },
} as const satisfies Record<string, CollectionSpec>;
