import { stripVTControlCharacters } from 'node:util';

import { Refusal } from '@domain/contracts/errors';
import { IMPORT_MAX_COLUMNS, IMPORT_MAX_ROWS } from '@domain/limits/import';
import { countOf } from '@domain/rules/words';
import { withoutTextMark } from '@server/services/csv/write-csv';

/** A header is looked for among this many first rows. */
export const HEADER_SEARCH_ROWS = 25;

/** `problem` is set where the row is already known to be unreadable. */
export type SheetRow = { row: number; cells: string[]; problem?: string };

/** What every kind of file is read into. It holds no empty rows. */
export type Sheet = { name: string; rows: SheetRow[] };

export function unreadable(reason: string) {
  return new Refusal('invalid-argument', reason);
}

export function requireFewRows(count: number) {
  if (count <= IMPORT_MAX_ROWS) return;
  throw unreadable(
    `This file has more than ${countOf(IMPORT_MAX_ROWS, 'row')}. Split it and import each part.`,
  );
}

/** iPhones have written two returns before each line feed. */
export function withPlainLineEnds(text: string) {
  return text.replace(/\r{1,2}\n|\r/g, '\n');
}

function cleanCell(cell: string) {
  const text = withPlainLineEnds(stripVTControlCharacters(cell))
    .normalize()
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .trim();
  // Some programs write ="0117" to keep a cell as text.
  return withoutTextMark(text.replace(/^="([^"]*)"$/, '$1'));
}

/** Null for a row with nothing in it, or only a line of dashes or the like. */
export function toSheetRow(row: number, rawCells: string[]): SheetRow | null {
  if (rawCells.length > IMPORT_MAX_COLUMNS) {
    throw unreadable(
      `This file has more than ${countOf(IMPORT_MAX_COLUMNS, 'column')}. Remove those you do not need.`,
    );
  }
  const cells = rawCells.map((cell) => cell && cleanCell(cell));
  return cells.some((cell) => /[^\s`~=_*.-]/.test(cell)) ? { row, cells } : null;
}
