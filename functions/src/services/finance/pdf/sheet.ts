import { asPrinted } from '@server/services/finance/pdf/fonts';

/** A4 in points, with the same margin on every side and a strip for the footer. */
export const PAGE = { width: 595.28, height: 841.89, margin: 52, footer: 24 };
const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
const CONTENT_BOTTOM = PAGE.height - PAGE.margin - PAGE.footer;

export const PAPER = '#FFFFFF';
const INK = '#1A1A1A';
export const SOFT_INK = '#5C5C5C';
export const HAIRLINE = '#D9D9D9';

/** A document being drawn, in the studio's colours. */
export type Sheet = { pdf: PDFKit.PDFDocument; heading: string; accent: string };

/** `x` is measured from the left margin. */
export type Cell = {
  text: string;
  x?: number;
  width?: number;
  size?: number;
  font?: 'regular' | 'bold' | 'title';
  colour?: string;
  align?: 'left' | 'right';
};

function prepare(
  { pdf }: Sheet,
  { x = 0, width = CONTENT_WIDTH - x, size = 9.5, font = 'regular', colour = INK, align }: Cell,
) {
  pdf.font(font).fontSize(size).fillColor(colour);
  return { width, align, lineGap: 2 };
}

export function heightOf(sheet: Sheet, cells: Cell[]) {
  return Math.max(
    ...cells.map((cell) => sheet.pdf.heightOfString(asPrinted(cell.text), prepare(sheet, cell))),
  );
}

/** Starts a new page unless `height` fits on this one, and says whether it did. */
export function makeRoom({ pdf }: Sheet, height: number) {
  const isFull = pdf.y + height > CONTENT_BOTTOM;
  if (isFull) pdf.addPage();
  return isFull;
}

/** Draws cells side by side, and moves below the tallest. */
export function drawRow(sheet: Sheet, cells: Cell[], gapBelow = 0) {
  const { pdf } = sheet;
  makeRoom(sheet, heightOf(sheet, cells));
  const top = pdf.y;
  // The tallest goes last: it may run onto another page, and the next row starts where it ends.
  for (const cell of cells.toSorted((a, b) => heightOf(sheet, [a]) - heightOf(sheet, [b])))
    pdf.text(asPrinted(cell.text), PAGE.margin + (cell.x ?? 0), top, prepare(sheet, cell));
  pdf.y += gapBelow;
}

export function drawRule({ pdf }: Sheet, colour: string, gapBelow: number) {
  pdf
    .moveTo(PAGE.margin, pdf.y)
    .lineTo(PAGE.width - PAGE.margin, pdf.y)
    .lineWidth(0.75)
    .stroke(colour);
  pdf.y += gapBelow;
}

/** The small capitals over a block or a column. */
export function label(text: string): Cell {
  return { text: text.toUpperCase(), size: 7.5, font: 'bold', colour: SOFT_INK };
}
