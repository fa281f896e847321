import type { z } from 'zod';

import type { FieldValues } from '@domain/schemas/action';
import type { Studio } from '@domain/schemas/studio';

type Link = {
  field: string;
  to: string;
  /** What becomes of this record when the one it points at is deleted. */
  onDelete: 'unlink' | 'delete' | 'refuse';
};

export type CollectionSpec = {
  schema: z.ZodType<{ id: string; createdAt: number; updatedAt: number }>;
  /** One record, in a sentence: "lead". */
  noun: string;
  /** The field that names a record. */
  titleField?: string;
  readers: 'members' | 'studioOwners' | 'listed' | 'self' | 'selfAndStudioOwners';
  /** `whole` is kept in full on the device; `paged` keeps only its newest page. */
  caching: 'whole' | 'paged';
  /** The collection whose documents hold this one. */
  parent?: string;
  /** The screen of a record is at `/s/{studioId}/{route}/{id}`. */
  route?: string;
  links?: readonly Link[];
  /** Present where people edit the record, which gives it the `record.*` actions. */
  editable?: {
    fields: z.ZodObject;
    blank: (studio: Studio) => FieldValues;
    labels: Record<string, string>;
    /** How an approval card words a field that is not plain text or a link. */
    formats?: Record<string, (record: never) => string>;
  };
};
