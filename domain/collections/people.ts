import type { CollectionSpec } from '@domain/collections/spec';

export const peopleCollections = {} as const satisfies Record<string, CollectionSpec>;
