import { buffer } from 'node:stream/consumers';

import { invoiceName } from '@domain/rules/invoice-words';
import { sentenceCase } from '@domain/rules/words';
import { inkOn } from '@domain/slides/colours';
import { drawHeading, type InvoicePrint } from '@server/services/finance/pdf/draw-heading';
import { drawLines, drawTotals } from '@server/services/finance/pdf/draw-lines';
import { fontPath } from '@server/services/finance/pdf/fonts';
import {
  drawRow,
  heightOf,
  label,
  makeRoom,
  PAGE,
  PAPER,
  type Sheet,
  SOFT_INK,
} from '@server/services/finance/pdf/sheet';

const BAND_HEIGHT = 10;

function drawParagraph(sheet: Sheet, title: string, text: string) {
  if (!text) return;
  sheet.pdf.y += 14;
  makeRoom(sheet, heightOf(sheet, [{ text }]) + 16);
  drawRow(sheet, [label(title)], 3);
  drawRow(sheet, [{ text }]);
}

function drawPageFrames(sheet: Sheet, title: string) {
  const { pdf } = sheet;
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page += 1) {
    pdf.switchToPage(page);
    pdf.rect(0, 0, PAGE.width, BAND_HEIGHT).fill(sheet.accent);
    // Without `lineBreak: false`, text below the bottom margin would start another page.
    pdf
      .font('regular')
      .fontSize(8)
      .fillColor(SOFT_INK)
      .text(`${title} · Page ${page + 1} of ${count}`, PAGE.margin, PAGE.height - PAGE.margin, {
        lineBreak: false,
      });
  }
}

export async function renderInvoice(print: InvoicePrint) {
  const { invoice, seller, style } = print;
  const { default: PDFDocument } = await import('pdfkit');
  const title = sentenceCase(invoiceName(invoice));
  const { width, height, margin, footer } = PAGE;
  const pdf = new PDFDocument({
    size: [width, height],
    margins: { top: margin, left: margin, right: margin, bottom: margin + footer },
    bufferPages: true,
    lang: 'en',
    info: { Title: title, Author: seller.name },
  });
  // The standard PDF fonts have no letters beyond Western Europe's.
  pdf.registerFont('regular', fontPath('regular'));
  pdf.registerFont('bold', fontPath('sans'));
  pdf.registerFont('title', fontPath(style.typeface));

  const sheet = { pdf, heading: inkOn(PAPER, style.palette), accent: style.palette[2] };
  drawHeading(sheet, print);
  drawLines(sheet, invoice);
  drawTotals(sheet, invoice);
  drawParagraph(sheet, invoice.corrects ? 'Reason' : 'Note', invoice.note);
  if (!invoice.corrects) drawParagraph(sheet, 'How to pay', seller.bankDetails);
  drawPageFrames(sheet, title);

  pdf.end();
  return buffer(pdf);
}
