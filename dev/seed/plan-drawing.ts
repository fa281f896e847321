import { buffer } from 'node:stream/consumers';

import PdfDocument from 'pdfkit';

const ROOMS = [
  [100, 90, 360, 220],
  [460, 90, 280, 220],
  [100, 310, 200, 150],
  [300, 310, 440, 150],
] as const;

/** A one-page plan of four rooms, as a PDF. */
export function drawPlan(title: string, roomNames: readonly string[]) {
  const pdf = new PdfDocument({ size: 'A4', layout: 'landscape', margin: 40 });
  ROOMS.forEach(([x, y, width, height], index) => {
    pdf.lineWidth(5).rect(x, y, width, height).stroke();
    pdf.text(roomNames[index] ?? '', x, y + height / 2, { width, align: 'center' });
  });
  pdf.fontSize(16).text(`Fieldstone Studio · ${title}`, 100, 500).end();
  return buffer(pdf);
}
