import { fieldOfHeader } from '@server/services/import/columns/read-header';
import { HEADER_SEARCH_ROWS } from '@server/services/import/files/sheet';

const holdsEmail = (cells: string[]) => cells.some((cell) => /\S@\S/.test(cell));

/** The row near the top that names the most fields, which is its `score`. Null where none does. */
export function findHeader(rows: string[][]) {
  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const [best] = top
    .map((cells, index) => ({
      index,
      score: holdsEmail(cells) ? 0 : new Set(cells.map(fieldOfHeader).filter(Boolean)).size,
      width: cells.filter(Boolean).length,
    }))
    // Below rows of data, a lone "Client" or "Website" is a value.
    .filter(({ index, score }) => score > (top.slice(0, index).some(holdsEmail) ? 1 : 0))
    .sort((a, b) => b.score - a.score || b.width - a.width);
  return best ?? null;
}
