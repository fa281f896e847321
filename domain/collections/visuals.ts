import type { CollectionSpec } from '@domain/collections/spec';
import { assetSchema } from '@domain/schemas/visuals';

export const visualsCollections = {
  assets: {
    schema: assetSchema,
    noun: 'asset',
    titleField: 'title',
    readers: 'members',
    caching: 'paged',
    route: 'studio',
    links: [{ field: 'projectId', to: 'projects', onDelete: 'unlink' }],
  },
} as const satisfies Record<string, CollectionSpec>;
