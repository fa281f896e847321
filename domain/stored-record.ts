import type { z } from 'zod';

/** The version of everything Lintel stores, in Firestore and on the device. */
export const FORMAT_VERSION = 1;

/** The part of a document snapshot that the client and Admin SDKs have in common. */
export type StoredDocument = { id: string; data(): Record<string, unknown> | undefined };

function toMillis(value: unknown) {
  return (value as { toMillis?: () => number } | null | undefined)?.toMillis?.();
}

/** Null for a missing document, a tombstone, or one that does not fit its schema. */
export function readStored<T>(schema: z.ZodType<T>, document: StoredDocument): T | null {
  const data = document.data();
  if (!data || data.deleted === true) return null;

  const parsed = schema.safeParse({
    ...data,
    id: document.id,
    createdAt: toMillis(data.createdAt),
    updatedAt: toMillis(data.updatedAt),
    ...('executedAt' in data && { executedAt: toMillis(data.executedAt) }),
  });
  if (parsed.success) return parsed.data;

  console.warn(`Skipped the malformed record ${document.id}`, parsed.error.issues[0]);
  return null;
}
