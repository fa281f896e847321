import { z } from 'zod';

import {
  AMOUNT_MAX_MINOR,
  EMAIL_MAX_CHARS,
  FILE_MAX_BYTES,
  FILE_NAME_MAX_CHARS,
  FILE_PATH_MAX_CHARS,
  FILE_TYPE_MAX_CHARS,
  NAME_MAX_CHARS,
} from '@domain/limits';

/** `firestore.rules` holds the same pattern. */
const EMAIL_PATTERN = /^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/;

export function textField(maxChars: number) {
  // Counted in UTF-16 units, as the security rules count.
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maxChars, `Use at most ${maxChars} characters`);
}

export const idField = z.string().regex(/^[\w-]{1,200}$/, 'That is not a record id');
export const nameField = textField(NAME_MAX_CHARS).min(1, 'Enter a name');
export const titleField = textField(NAME_MAX_CHARS).min(1, 'Enter a title');
export const optionalEmailField = textField(EMAIL_MAX_CHARS).refine(
  (text) => text === '' || EMAIL_PATTERN.test(text),
  'Enter a valid email address',
);
export const emailField = optionalEmailField.min(1, 'Enter an email address');
export const dayField = z.iso.date('Enter a valid date');
export const currencyField = z.string().regex(/^[A-Z]{3}$/, 'Use a three-letter currency code');
export const amountField = z
  .int('Enter an amount')
  .min(0, 'The amount cannot be negative')
  .max(AMOUNT_MAX_MINOR, 'That amount is too large');

/** A file in the media store. A record keeps the path; `MediaStore.getUrl` resolves it. */
export const storedFileSchema = z.object({
  path: z.string().max(FILE_PATH_MAX_CHARS),
  name: z.string().min(1).max(FILE_NAME_MAX_CHARS),
  mime: z.string().max(FILE_TYPE_MAX_CHARS),
  sizeBytes: z.int().min(0).max(FILE_MAX_BYTES),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

/** These two, and an action's `executedAt`, are stored as timestamps; other instants as milliseconds. */
export const recordShape = { id: idField, createdAt: z.number(), updatedAt: z.number() };
export const ownedRecordShape = { ...recordShape, ownerId: idField, createdBy: idField };
