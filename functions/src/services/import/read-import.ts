import { Refusal } from '@domain/contracts/errors';
import type { ImportChoices, ImportField } from '@domain/schemas/import';
import { guessFields } from '@server/services/import/columns/guess-fields';
import { addressOfHeader } from '@server/services/import/columns/read-header';
import { readTable } from '@server/services/import/files/read-table';
import { type SheetRow, unreadable } from '@server/services/import/files/sheet';
import { currencyIn } from '@server/services/import/rows/read-currency';
import { findDayOrder } from '@server/services/import/rows/read-day';
import { type Entry, ENTRY_READERS } from '@server/services/import/rows/read-entry';
import { type Cell, shortened } from '@server/services/import/rows/row';

type Column = { header: string; address: string; field: ImportField | null };

function cellsOf({ cells, problem }: SheetRow, columns: Column[]): Cell[] {
  if (problem) throw unreadable(problem);
  if (cells.slice(columns.length).some(Boolean))
    throw unreadable('There are more cells than columns. Put quotes around text with a separator.');

  return columns.flatMap(({ field, ...column }, index) => {
    const text = cells[index];
    return field && text ? { ...column, field, text } : [];
  });
}

/** Every row of a file as an entry or a refusal. It needs no database, so it matches nothing. */
export async function readImport(bytes: Buffer, choices: ImportChoices, studioCurrency: string) {
  const table = await readTable(bytes, choices.sheet);
  const { sheets, sheet, headers, rows } = table;
  const fields = choices.fields ?? guessFields(table, choices.list);
  const columns = headers.map((header, index) => ({
    header,
    address: addressOfHeader(header),
    field: fields[index] ?? null,
  }));

  const textsUnder = (lines: string[][], ...wanted: unknown[]) =>
    lines.flatMap((cells) => cells.filter((text, index) => text && wanted.includes(fields[index])));
  const body = rows.map(({ cells }) => cells);
  const { order, ambiguousDay } = findDayOrder(textsUnder(body, 'created', 'expectedClose'));
  // Bare amounts beside "$850", or under "Fee (EUR)", are taken to be in that currency.
  const [onlyNamed, otherNamed] = new Set(
    textsUnder([headers, ...body], 'value').flatMap(
      (text) => currencyIn(text, studioCurrency) ?? [],
    ),
  );
  const likelyCurrency = (otherNamed ? null : onlyNamed) ?? studioCurrency;
  const conventions = {
    dayOrder: order ?? choices.dayOrder,
    currency: choices.currency ?? likelyCurrency,
  };

  const entries: (Entry & { row: number })[] = [];
  const refused: { row: number; title: string; reason: string }[] = [];
  for (const line of rows) {
    const { row, cells } = line;
    try {
      entries.push({ row, ...ENTRY_READERS[choices.list](cellsOf(line, columns), conventions) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const [title] = textsUnder([cells], 'title');
      const name = textsUnder([cells], 'name', 'firstName', 'lastName').join(' ');
      const label = title || name || cells.filter(Boolean).join(', ');
      refused.push({ row, title: shortened(label), reason: error.message });
    }
  }

  const shownColumns = columns.map(({ header, field }, index) => ({
    header: shortened(header) || `Column ${index + 1}`,
    sample: shortened(body.find((cells) => cells[index])?.[index] ?? ''),
    field,
  }));
  return { sheets, sheet, columns: shownColumns, ambiguousDay, likelyCurrency, entries, refused };
}
