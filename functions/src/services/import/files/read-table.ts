import chardet from 'chardet';
import iconv from 'iconv-lite';

import { Refusal } from '@domain/contracts/errors';
import { requireImportSize } from '@domain/rules/import';
import { findHeader } from '@server/services/import/columns/find-header';
import { readCsv } from '@server/services/import/files/read-csv';
import { readVcards } from '@server/services/import/files/read-vcards';
import {
  requireFewRows,
  type Sheet,
  type SheetRow,
  unreadable,
  withPlainLineEnds,
} from '@server/services/import/files/sheet';

const ZIP_SIGNATURE = '504b0304';
const OLD_OFFICE_SIGNATURE = 'd0cf11e0';
/** A PDF, or the control codes with which a picture or another binary file begins. */
const NOT_TEXT = /^%PDF|[\x01-\x08]/;
const NOT_TEXT_WITHIN_CHARS = 64;
const NOT_READABLE = 'This file is damaged, or is not CSV, XLSX or vCard. Save it again as one.';

export type Table = { sheets: string[]; sheet: string; headers: string[]; rows: SheetRow[] };

/** By its content, since a file's name often misleads. */
async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE)
    return (await import('@server/services/import/files/read-workbook')).readWorkbook(bytes);
  if (signature === OLD_OFFICE_SIGNATURE)
    throw unreadable(
      'This workbook is an old XLS or has a password. Save it as plain XLSX or CSV.',
    );

  const text = withPlainLineEnds(iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8'));
  if (NOT_TEXT.test(text.slice(0, NOT_TEXT_WITHIN_CHARS))) throw unreadable(NOT_READABLE);
  return [{ name: '', rows: /^\s*BEGIN:VCARD/i.test(text) ? readVcards(text) : readCsv(text) }];
}

function splitAtHeader({ name, rows }: Sheet) {
  const header = findHeader(rows.map(({ cells }) => cells));
  const width = rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  return {
    sheet: name,
    score: header?.score ?? 0,
    headers: rows[header?.index ?? -1]?.cells ?? Array<string>(width).fill(''),
    rows: rows.slice(header ? header.index + 1 : 0),
  };
}

/** The rows under a file's header: of the named sheet, or of the one with the best header. */
export async function readTable(bytes: Buffer, sheetName?: string): Promise<Table> {
  requireImportSize(bytes.length);
  const sheets = await readSheets(bytes).catch((error: unknown) => {
    if (error instanceof Refusal) throw error;
    throw Object.assign(unreadable(NOT_READABLE), { cause: error });
  });
  const tables = sheets.map(splitAtHeader).filter(({ rows }) => rows.length > 0);
  const table =
    tables.find(({ sheet }) => sheet === sheetName) ??
    tables.toSorted((a, b) => b.score - a.score)[0];
  if (!table) throw unreadable('This file has no rows to import.');

  requireFewRows(table.rows.length);
  return { ...table, sheets: tables.map(({ sheet }) => sheet) };
}
