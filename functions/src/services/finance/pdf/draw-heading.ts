import { formatDay } from '@domain/rules/dates';
import { formatPartyDetails } from '@domain/rules/invoice-words';
import type { Party } from '@domain/schemas/finance-fields';
import type { InvoiceFields } from '@domain/schemas/invoice';
import { drawRow, label, PAGE, type Sheet, SOFT_INK } from '@server/services/finance/pdf/sheet';

const LOGO_BOX: [width: number, height: number] = [160, 44];
const LEFT = { x: 0, width: 230 };
const RIGHT = { x: 260 };
const FACT_COLUMNS = [{ x: 0, width: 120 }, { x: 130, width: 120 }, RIGHT];

type Heading = { invoice: InvoiceFields; seller: Party; projectName?: string; logo?: Buffer };

function drawTitle(sheet: Sheet, { invoice, seller, logo }: Heading) {
  if (logo) {
    sheet.pdf.image(logo, PAGE.margin, PAGE.margin, { fit: LOGO_BOX });
    sheet.pdf.y = PAGE.margin + LOGO_BOX[1] + 14;
  }
  const title = { size: 20, isBold: true, colour: sheet.heading };
  drawRow(sheet, [
    { ...title, text: seller.name, width: 330 },
    { ...title, text: invoice.corrects ? 'Credit note' : 'Invoice', x: 340, align: 'right' },
  ]);
  drawRow(
    sheet,
    [
      {
        text: invoice.number ?? 'Draft, not yet issued',
        size: 11,
        colour: SOFT_INK,
        align: 'right',
      },
    ],
    26,
  );
}

function drawParties(sheet: Sheet, seller: Party, buyer: Party) {
  const parties = [
    { column: LEFT, role: 'From', party: seller },
    { column: RIGHT, role: 'To', party: buyer },
  ];
  drawRow(
    sheet,
    parties.map(({ column, role }) => ({ ...column, ...label(role) })),
    3,
  );
  drawRow(
    sheet,
    parties.map(({ column, party }) => ({ ...column, text: party.name, isBold: true })),
  );
  drawRow(
    sheet,
    parties.map(({ column, party }) => ({ ...column, text: formatPartyDetails(party) })),
    20,
  );
}

function drawFacts(sheet: Sheet, { invoice, projectName }: Heading) {
  const facts = Object.entries({
    Date: invoice.issuedOn && formatDay(invoice.issuedOn),
    Due: invoice.dueAt && formatDay(invoice.dueAt),
    'Corrects invoice': invoice.corrects?.number,
    Project: projectName,
  }).flatMap(([name, text]) => (text ? [{ name, text }] : []));
  if (facts.length === 0) return;

  drawRow(
    sheet,
    facts.map(({ name }, index) => ({ ...FACT_COLUMNS[index], ...label(name) })),
    3,
  );
  drawRow(
    sheet,
    facts.map(({ text }, index) => ({ ...FACT_COLUMNS[index], text })),
    28,
  );
}

export function drawHeading(sheet: Sheet, heading: Heading) {
  drawTitle(sheet, heading);
  drawParties(sheet, heading.seller, heading.invoice.buyer);
  drawFacts(sheet, heading);
}
