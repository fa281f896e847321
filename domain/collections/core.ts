import type { CollectionSpec } from '@domain/collections/spec';
import { actionSchema } from '@domain/schemas/action';
import { creditEntrySchema } from '@domain/schemas/credit-entry';
import { notificationSchema } from '@domain/schemas/notification';
import { memberSchema } from '@domain/schemas/studio';

export const coreCollections = {
  members: {
    schema: memberSchema,
    noun: 'member',
    titleField: 'name',
    readers: 'members',
    caching: 'whole',
  },
  actions: {
    schema: actionSchema,
    noun: 'action',
    titleField: 'title',
    readers: 'listed',
    caching: 'paged',
    route: 'approvals',
  },
  notifications: {
    schema: notificationSchema,
    noun: 'notification',
    readers: 'self',
    caching: 'paged',
  },
  creditEntries: {
    schema: creditEntrySchema,
    noun: 'credit entry',
    readers: 'members',
    caching: 'paged',
  },
} as const satisfies Record<string, CollectionSpec>;
