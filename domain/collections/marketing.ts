import type { CollectionSpec } from '@domain/collections/spec';

export const marketingCollections = {} as const satisfies Record<string, CollectionSpec>;
