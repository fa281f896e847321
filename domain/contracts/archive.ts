import { z } from 'zod';

import { COLLECTION_NAMES } from '@domain/collections';
import { defineCall } from '@domain/contracts/define-call';
import { idField } from '@domain/schemas/fields';

export const ARCHIVE_SECTIONS = ['studio', ...COLLECTION_NAMES, 'invoicePdfs'] as const;

/** The last record of the page before, and that page's number. */
const cursorSchema = z.object({ parentId: idField.nullable(), id: idField, page: z.int().min(1) });
export type ArchiveCursor = z.infer<typeof cursorSchema>;

/** Each `name` is a path inside the zip. */
export type ArchivePage = {
  entries: { name: string; base64: string }[];
  /** The app fetches these from the media store itself, so no call limits their size. */
  files: { name: string; path: string }[];
  next: ArchiveCursor | null;
};

export const archiveCalls = {
  readArchivePage: defineCall<ArchivePage>()(
    'owner',
    z.object({ section: z.enum(ARCHIVE_SECTIONS), after: cursorSchema.nullable() }),
  ),
};
