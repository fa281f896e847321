export const IMPORT_MAX_BYTES = 10 * 1024 * 1024;
export const IMPORT_MAX_ROWS = 10_000;
export const IMPORT_MAX_COLUMNS = 1000;
export const IMPORTS_PER_STUDIO_PER_DAY = 50;
/** A workbook is a zip, and a small one can expand without bound. */
export const WORKBOOK_MAX_UNPACKED_BYTES = 80 * 1024 * 1024;
/** Empty cells count, since the reader fills every gap up to the farthest cell. */
export const WORKBOOK_MAX_CELLS = 10_000_000;
