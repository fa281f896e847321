import type { CollectionSpec } from '@domain/collections/spec';

export const academyCollections = {} as const satisfies Record<string, CollectionSpec>;
