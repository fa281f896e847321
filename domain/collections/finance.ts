import type { CollectionSpec } from '@domain/collections/spec';

export const financeCollections = {} as const satisfies Record<string, CollectionSpec>;
