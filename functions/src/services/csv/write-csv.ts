import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null | undefined;

/** Without it, Excel reads UTF-8 as the local code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Apostrophes count, so that a reader can tell the one that is added from those that were typed. */
const FORMULA_START = /^'*[=+\-@\t\r]/;
const AMOUNT_OR_DAY = /^(-?(0|[1-9]\d{0,10})(\.\d{1,3})?|\d{4}-\d{2}-\d{2})$/;
const PHONE_LIKE = /^[+(\d][\d ()./-]*$/;

function keepAsText(text: string) {
  if (AMOUNT_OR_DAY.test(text)) return text;
  // A spreadsheet would drop the plus or the zero. A tab stops that and, unlike an apostrophe, does not show.
  if (PHONE_LIKE.test(text)) return `\t${text}`;
  return FORMULA_START.test(text) ? `'${text}` : text;
}

/** A cell as it was before `writeCsv`, or another program, marked it as text. */
export function withoutTextMark(cell: string) {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

/** A file that opens right in Excel. Amounts and days become values; no other cell is calculated. */
export function writeCsv(header: readonly string[], rows: readonly (readonly CsvCell[])[]) {
  const cells = [header, ...rows].map((row) =>
    row.map((cell) => (typeof cell === 'string' ? keepAsText(cell) : cell)),
  );
  return Buffer.from(`${BYTE_ORDER_MARK}${Papa.unparse(cells, { quotes: true })}\r\n`);
}
