/** Records travel as both CSV and JSON, in base64, and still have to fit the 32 MB of one call. */
export const ARCHIVE_PAGE_MAX_BYTES = 4 * 1024 * 1024;
export const ARCHIVE_PAGE_MAX_PDFS = 50;
export const ARCHIVE_PAGE_TIMEOUT_MS = 300_000;
export const ARCHIVE_FILE_TIMEOUT_MS = 300_000;
