import { Refusal } from '@domain/contracts/errors';
import { formatPartyDetails } from '@domain/rules/invoice-words';
import type { Billing } from '@domain/schemas/billing';
import type { InvoiceFields } from '@domain/schemas/invoice';
import { missingGlyph } from '@server/services/finance/pdf/fonts';

const REWRITE = 'Use Latin, Greek or Cyrillic letters there.';
const REISSUE = 'Credit the invoice, and issue another in Latin, Greek or Cyrillic letters.';

type Passage = { place: string; text: string; font?: 'serif' };

export async function requirePrintableText({ place, text, font }: Passage, remedy = REWRITE) {
  const character = await missingGlyph(text, font);
  if (character)
    throw new Refusal(
      'failed-precondition',
      `The PDF cannot print “${character}” in ${place}. ${remedy}`,
    );
}

export async function requirePrintable(invoice: InvoiceFields, seller: Billing['seller']) {
  const { buyer, lines, note, number } = invoice;
  const billingDetails = [seller.name, formatPartyDetails(seller), seller.bankDetails];
  const passages: Passage[] = [
    { place: 'the client’s name', text: buyer.name },
    { place: 'the client’s details', text: formatPartyDetails(buyer) },
    ...lines.map(({ description }, index) => ({ place: `line ${index + 1}`, text: description })),
    { place: 'the note', text: note },
    { place: 'your billing details', text: billingDetails.join('\n') },
    // The studio may change its typeface after an invoice is frozen.
    { place: 'your billing details', text: seller.name, font: 'serif' },
  ];
  for (const passage of passages) await requirePrintableText(passage, number ? REISSUE : REWRITE);
}
