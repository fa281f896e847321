export const TIME_ENTRY_MAX_MINUTES = 24 * 60;
export const TIME_NOTE_MAX_CHARS = 500;
export const INVOICE_MAX_LINES = 100;
/** Below the most records that one action may write, since drafting locks each entry. */
export const INVOICE_MAX_TIME_ENTRIES = 350;
export const LINE_DESCRIPTION_MAX_CHARS = 500;
export const LINE_MAX_QUANTITY = 1_000_000;
export const QUANTITY_MAX_DECIMALS = 4;
export const TAX_MAX_DECIMALS = 3;
export const INVOICE_NOTE_MAX_CHARS = 2000;
export const TAX_ID_MAX_CHARS = 40;
export const BANK_DETAILS_MAX_CHARS = 500;
export const NUMBER_PREFIX_MAX_CHARS = 12;
export const FIRST_NUMBER_MAX = 999_999_999;
export const TERMS_MAX_DAYS = 365;
export const HOURLY_RATE_MAX_MINOR = 1_000_000_000;
export const FEE_REPORTS_PER_CALL = 10;
/** The years that hours, invoices and reports may be dated in. */
export const BOOKS_FIRST_YEAR = 2000;
export const BOOKS_LAST_YEAR = 2099;
