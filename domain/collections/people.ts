import type { CollectionSpec } from '@domain/collections/spec';
import { inviteSchema } from '@domain/schemas/invite';

export const peopleCollections = {
  invites: {
    schema: inviteSchema,
    noun: 'invite',
    titleField: 'email',
    readers: 'studioOwners',
    caching: 'paged',
  },
} as const satisfies Record<string, CollectionSpec>;
