import { requireFewRows, type SheetRow, toSheetRow } from '@server/services/import/files/sheet';
import { type Properties, readProperties } from '@server/services/import/files/vcard-properties';

const CARD_START = /(?=BEGIN:VCARD *$)/im;
/** Between several values in one cell, as Google writes it. */
export const VALUE_SEPARATOR = ':::';

const joinParts = (parts: (string | undefined)[], separator: string) =>
  parts
    .map((part) => part?.trim().replace(/,$/, ''))
    .filter(Boolean)
    .join(separator);

const texts = (card: Properties, name: string) => card(name).map((parts) => parts.join(';').trim());

function nameOf(card: Properties) {
  const [last, first, middle] = card('n')[0] ?? [];
  return texts(card, 'fn')[0] || joinParts([first, middle, last], ' ');
}

const COLUMNS: Record<string, (card: Properties) => string> = {
  Name: nameOf,
  Company: (card) => card('org')[0]?.[0] ?? '',
  Email: (card) => texts(card, 'email').join(VALUE_SEPARATOR),
  Phone: (card) => texts(card, 'tel').join(VALUE_SEPARATOR),
  Address: (card) =>
    card('adr')
      .map((parts) => joinParts(parts, ', '))
      .join(VALUE_SEPARATOR),
  Notes: (card) => [...new Set(texts(card, 'note'))].join('\n'),
  'Job title': (card) => texts(card, 'title').join(', '),
  Website: (card) => texts(card, 'url').join(', '),
};

function readCard(text: string, row: number): SheetRow {
  try {
    const card = readProperties(text);
    const cells = Object.values(COLUMNS).map((cellOf) => cellOf(card));
    return toSheetRow(row, cells) ?? { row, cells, problem: 'This card is empty.' };
  } catch {
    return { row, cells: [], problem: 'This card is cut off or damaged.' };
  }
}

/** A header, then one row for each card. */
export function readVcards(text: string): SheetRow[] {
  const cards = text.split(CARD_START).filter((piece) => CARD_START.test(piece));
  requireFewRows(cards.length);
  return [
    { row: 0, cells: Object.keys(COLUMNS) },
    ...cards.map((card, index) => readCard(card, index + 1)),
  ];
}
