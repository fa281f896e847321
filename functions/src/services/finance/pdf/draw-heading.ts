import { formatDay } from '@domain/rules/dates';
import { formatPartyDetails } from '@domain/rules/invoice-words';
import type { Billing } from '@domain/schemas/billing';
import type { Party } from '@domain/schemas/finance-fields';
import type { InvoiceFields } from '@domain/schemas/invoice';
import type { StyleProfile } from '@domain/schemas/style-profile';
import { isLogoLostOn } from '@domain/slides/colours';
import {
  drawRow,
  label,
  PAGE,
  PAPER,
  type Sheet,
  SOFT_INK,
} from '@server/services/finance/pdf/sheet';

const LOGO_BOX = { width: 160, height: 44 };
const LEFT = { x: 0, width: 230 };
const RIGHT = { x: 260 };
const FACT_COLUMNS = [{ x: 0, width: 120 }, { x: 130, width: 120 }, RIGHT];

const LOGO_PLATE_MARGIN = 8;

export type InvoicePrint = {
  invoice: InvoiceFields;
  seller: Billing['seller'];
  style: StyleProfile;
  projectName?: string;
  /** A PNG. */
  logo?: Uint8Array;
};

/** A logo too pale for paper stands on a plate of the studio's dark colour. */
function drawLogo(
  { pdf, heading }: Sheet,
  logo: Uint8Array,
  { logoAspect, logoColour }: StyleProfile,
) {
  const width = Math.min(LOGO_BOX.width, LOGO_BOX.height * logoAspect);
  const height = width / logoAspect;
  const inset = isLogoLostOn(PAPER, logoColour) ? LOGO_PLATE_MARGIN : 0;

  if (inset > 0)
    pdf.rect(PAGE.margin, PAGE.margin, width + 2 * inset, height + 2 * inset).fill(heading);
  pdf.image(Buffer.from(logo), PAGE.margin + inset, PAGE.margin + inset, { width, height });
  pdf.y = PAGE.margin + height + 2 * inset + 14;
}

function drawTitle(sheet: Sheet, { invoice, seller }: InvoicePrint) {
  const title = { size: 22, font: 'title', colour: sheet.heading } as const;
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
    parties.map(({ column, party }) => ({ ...column, text: party.name, font: 'bold' })),
  );
  drawRow(
    sheet,
    parties.map(({ column, party }) => ({ ...column, text: formatPartyDetails(party) })),
    20,
  );
}

function drawFacts(sheet: Sheet, { invoice, projectName }: InvoicePrint) {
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

export function drawHeading(sheet: Sheet, print: InvoicePrint) {
  if (print.logo) drawLogo(sheet, print.logo, print.style);
  drawTitle(sheet, print);
  drawParties(sheet, print.seller, print.invoice.buyer);
  drawFacts(sheet, print);
}
