import Papa from 'papaparse';

import { findHeader } from '@server/services/import/columns/find-header';
import {
  HEADER_SEARCH_ROWS,
  requireFewRows,
  type SheetRow,
  toSheetRow,
  unreadable,
} from '@server/services/import/files/sheet';

/** The empty one leaves the choice to the parser. */
const SEPARATORS = ['', ',', ';', '\t', '|', ', ', '; '];
const SAMPLE_CHARS = 64 * 1024;

/** The parser's own guess is misled by a title, so the separator that shows the best header wins. */
function chooseSeparator(text: string) {
  const trials = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_CHARS), {
      delimiter,
      skipEmptyLines: 'greedy',
    });
    const header = findHeader(data);
    const width = header && data[header.index]?.length;
    const evenRows = data.filter((cells) => cells.length === width).length;
    return { delimiter, score: header?.score ?? 0, evenRows };
  });
  return trials.sort((a, b) => b.score - a.score || b.evenRows - a.evenRows)[0]?.delimiter;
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
