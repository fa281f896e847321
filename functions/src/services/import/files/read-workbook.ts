import { strFromU8, type Unzipped, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { Parser } from 'saxen';

import { WORKBOOK_MAX_CELLS, WORKBOOK_MAX_UNPACKED_BYTES } from '@domain/limits/import';
import { type Sheet, toSheetRow, unreadable } from '@server/services/import/files/sheet';
import { unpackXml } from '@server/services/media/unpack-xml';

const TOO_LARGE = 'This workbook is too large once opened. Save the sheet that you need as CSV.';
/** The place of a row, "12", or of a cell, "AB12". */
const PLACE = /^([A-Z]*)(\d*)$/;

const withoutPrefix = (name: string) => name.slice(name.indexOf(':') + 1);

/** Parses as the workbook's reader does, so that both see the same rows and cells. */
function cellsSpanned(xml: string) {
  let [lastRow, lastCellRow, lastColumn] = [0, 0, 0];

  function reach(place: string) {
    const [, letters, digits] = PLACE.exec(place) ?? [];
    if (letters === undefined) throw new Error('A cell or row has no proper place');
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    lastColumn = Math.max(lastColumn, column);
    lastRow = Math.max(lastRow, Number(digits));
    if (letters) lastCellRow = Math.max(lastRow, 1);
  }

  new Parser()
    .on('openTag', (tag, attributes) => {
      if (!['row', 'c'].includes(withoutPrefix(tag))) return;
      for (const [name, value] of Object.entries(attributes()))
        if (withoutPrefix(name) === 'r') reach(value);
    })
    .parse(xml);
  return lastRow + lastCellRow * lastColumn;
}

function requireFewCells(parts: Unzipped) {
  const cells = Object.values(parts)
    .map((part) => strFromU8(part))
    .filter((xml) => xml.includes('sheetData'))
    .reduce((sum, xml) => sum + cellsSpanned(xml), 0);
  if (cells > WORKBOOK_MAX_CELLS) throw unreadable(TOO_LARGE);
}

function cellText(cell: unknown) {
  if (cell instanceof Date) return cell.toISOString().slice(0, 10);
  const text = String(cell ?? '');
  // A number's three decimals must not pass for thousands.
  return typeof cell === 'number' ? text.replace(/\.\d{3}$/, '$&0') : text;
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const parts = unpackXml(bytes, WORKBOOK_MAX_UNPACKED_BYTES);
  if (!parts) throw unreadable(TOO_LARGE);
  requireFewCells(parts);
  // Packed again, so that the reader gets only what was measured, whatever sizes the file claims.
  const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })));
  // A sheet that is one chart comes with no data, whatever the reader's types say.
  return sheets
    .filter(({ data }) => Array.isArray(data))
    .map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((cells, index) => toSheetRow(index + 1, cells.map(cellText)) ?? []),
    }));
}
