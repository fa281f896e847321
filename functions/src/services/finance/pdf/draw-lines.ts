import { lineNet } from '@domain/rules/invoice-totals';
import { formatQuantity, settlementRows, totalRows } from '@domain/rules/invoice-words';
import { formatMoney } from '@domain/rules/money';
import { sumOf } from '@domain/rules/sum';
import type { InvoiceFields } from '@domain/schemas/invoice';
import {
  type Cell,
  drawRow,
  drawRule,
  HAIRLINE,
  heightOf,
  label,
  makeRoom,
  type Sheet,
} from '@server/services/finance/pdf/sheet';

const ROW_GAP = 7;
const COLUMNS = [
  { title: 'Description', x: 0, width: 205, align: 'left' },
  { title: 'Quantity', x: 210, width: 52, align: 'right' },
  { title: 'Price', x: 266, width: 86, align: 'right' },
  { title: 'Tax', x: 356, width: 44, align: 'right' },
  { title: 'Amount', x: 404, align: 'right' },
] as const;
const TOTALS_X = 210;

function drawColumnTitles(sheet: Sheet) {
  drawRow(
    sheet,
    COLUMNS.map((column) => ({ ...column, ...label(column.title) })),
    4,
  );
  drawRule(sheet, sheet.accent, ROW_GAP + 1);
}

/** The table of lines, with its column titles on every page that it reaches. */
export function drawLines(sheet: Sheet, { lines, currency }: InvoiceFields) {
  lines.forEach((line, index) => {
    const texts = [
      line.description,
      formatQuantity(line),
      formatMoney(line.unitPriceMinor, currency),
      `${line.taxPct}%`,
      formatMoney(lineNet(line), currency),
    ];
    const cells = COLUMNS.map((column, place) => ({ ...column, text: texts[place] ?? '' }));
    const titlesHeight = index === 0 ? 24 : 0;

    if (makeRoom(sheet, titlesHeight + heightOf(sheet, cells)) || index === 0)
      drawColumnTitles(sheet);
    drawRow(sheet, cells, ROW_GAP - 2);
    drawRule(sheet, HAIRLINE, ROW_GAP);
  });
}

/** Kept together on one page. */
export function drawTotals(sheet: Sheet, invoice: InvoiceFields) {
  const rows = [...totalRows(invoice, invoice.currency), ...settlementRows(invoice)].map(
    ({ label: text, minor, isStrong }): Cell[] => {
      const style: Partial<Cell> = isStrong
        ? { size: 12, font: 'bold', colour: sheet.heading }
        : {};
      return [
        { ...style, text, x: TOTALS_X, width: 160, align: 'right' },
        { ...style, text: formatMoney(minor, invoice.currency), x: TOTALS_X + 164, align: 'right' },
      ];
    },
  );

  sheet.pdf.y += ROW_GAP;
  makeRoom(
    sheet,
    sumOf(rows, (cells) => heightOf(sheet, cells) + ROW_GAP),
  );
  for (const cells of rows) drawRow(sheet, cells, ROW_GAP);
}
