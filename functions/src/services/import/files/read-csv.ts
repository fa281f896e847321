import Papa from 'papaparse';

import { findHeader } from '@server/services/import/columns/find-header';
import {
  HEADER_SEARCH_ROWS,
  requireFewRows,
  type SheetRow,
  toSheetRow,
  unreadable,
} from '@server/services/import/files/sheet';

const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];
const SAMPLE_CHARS = 64 * 1024;

/**
 * The separator that shows the best header, then the most rows of its width, then the most columns.
 * The parser's own guess is misled by a title above the table.
 */
function chooseSeparator(text: string) {
  const trials = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_CHARS), {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    });
    const { index = 0, score = 0 } = findHeader(data) ?? {};
    const width = data[index]?.length ?? 0;
    const splitsNothing = score === 0 && width === 1;
    const evenRows = splitsNothing ? 0 : data.filter((cells) => cells.length === width).length;
    return { delimiter, score, evenRows, width };
  });
  trials.sort((a, b) => b.score - a.score || b.evenRows - a.evenRows || b.width - a.width);
  return trials[0]?.delimiter;
}

export function readCsv(text: string) {
  const rows: SheetRow[] = [];
  let number = 0;

  Papa.parse<string[]>(text, {
    delimiter: chooseSeparator(text),
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      // An open quote swallows the rows after it, so nothing below could be trusted.
      if (errors.some(({ type }) => type === 'Quotes'))
        throw unreadable(`Row ${number} has a stray quotation mark. Remove it and try again.`);

      const row = toSheetRow(number, data);
      if (row) requireFewRows(rows.push(row) - HEADER_SEARCH_ROWS);
    },
  });
  return rows;
}
