export const MESSAGES_PER_USER_PER_MINUTE = 30;
export const MODEL_TURNS_PER_STUDIO_PER_DAY = 1000;
/** Records that one request may change. Each becomes an action with its own card. */
export const BULK_MAX_RECORDS = 50;
/** Records that a reply names. The rest are counted. */
export const LISTED_MAX_RECORDS = 20;
export const MAIL_DOCUMENTS_MAX = 5;
export const SHIFT_MAX_DAYS = 3650;

export const MODEL_MAX_STEPS = 6;
export const MODEL_TIMEOUT_MS = 120_000;
export const REPLY_MAX_CHARS = 20_000;
export const REPLY_WRITE_INTERVAL_MS = 500;
/** The longest that the reply function runs. A reply still streaming after it has lost its worker. */
export const REPLY_MAX_SEC = 300;

export const HISTORY_MAX_MESSAGES = 12;
export const HISTORY_MAX_CHARS = 6000;
/** The text of all the documents on one message, as the model gets it. */
export const ATTACHED_TEXT_MAX_CHARS = 12_000;
export const ATTACHED_PDF_MAX_PAGES = 40;
export const ATTACHED_PDF_MAX_READ_MS = 10_000;
export const ATTACHED_PDF_MAX_MEMORY_BYTES = 300 * 1024 * 1024;
/** Of its XML, which the reader holds as a tree many times that size. Pictures do not count. */
export const ATTACHED_DOCX_MAX_UNPACKED_BYTES = 8 * 1024 * 1024;
export const ATTACHED_PHOTO_SIDE_PX = 1024;
