import type { CollectionSpec } from '@domain/collections/spec';

export const visualsCollections = {} as const satisfies Record<string, CollectionSpec>;
