/** Limits that forms, calls and rules share. An area's own limits are in `domain/limits/`. */
export const NAME_MAX_CHARS = 120;
export const EMAIL_MAX_CHARS = 254;
export const PHONE_MAX_CHARS = 40;
export const ADDRESS_MAX_CHARS = 500;
export const NOTES_MAX_CHARS = 10_000;
export const MAIL_SUBJECT_MAX_CHARS = 200;
export const MAIL_BODY_MAX_CHARS = 10_000;
export const MAILS_PER_STUDIO_PER_DAY = 200;
export const AMOUNT_MAX_MINOR = 1_000_000_000_000;
export const PHASES_MAX = 12;
export const FILE_MAX_BYTES = 25 * 1024 * 1024;
export const FILE_NAME_MAX_CHARS = 200;
export const FILE_PATH_MAX_CHARS = 1000;
export const FILE_TYPE_MAX_CHARS = 200;
/** For one read or write by the server. Two fit inside the 70 s that the app waits for a call. */
export const FILE_STORAGE_TIMEOUT_MS = 30_000;
/** Records that one action may write, links that the server mends included. */
export const ACTION_MAX_CHANGES = 400;
/** An action keeps what it deletes, for Undo, in one document. Firestore holds 1 MiB in each. */
export const ACTION_MAX_BYTES = 900 * 1024;
