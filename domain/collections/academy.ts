import type { CollectionSpec } from '@domain/collections/spec';
import { lessonProgressSchema } from '@domain/schemas/academy';

export const academyCollections = {
  lessonProgress: {
    schema: lessonProgressSchema,
    noun: 'lesson tick',
    readers: 'self',
    caching: 'paged',
  },
} as const satisfies Record<string, CollectionSpec>;
