/** Letters that Unicode does not decompose into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ħ: 'h',
  '’': "'",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Drops case and accents: "Søren Weiß" becomes "soren weiss". */
export function foldText(text: string) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

const SEARCHED_FIELDS = [
  'name',
  'title',
  'label',
  'caption',
  'company',
  'email',
  'phone',
  'source',
  'address',
  'siteAddress',
  'text',
  'prompt',
  'number',
];

// Records are immutable, so each is folded once however often it is searched.
const foldedRecords = new WeakMap<object, string>();

function foldRecord(record: object) {
  let folded = foldedRecords.get(record);
  if (folded === undefined) {
    const fields = record as Record<string, string | undefined>;
    const digits = fields.phone?.replace(/\D/g, '');
    folded = foldText([...SEARCHED_FIELDS.map((field) => fields[field]), digits].join('\n'));
    foldedRecords.set(record, folded);
  }
  return folded;
}

/** The records that hold every word of the query, in their given order. */
export function searchRecords<T extends object>(
  records: readonly T[],
  query: string,
): readonly T[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return records;

  return records.filter((record) => {
    const folded = foldRecord(record);
    return words.every((word) => folded.includes(word));
  });
}

/** Alphabetical order as people expect it, with accents beside their letters. */
export const compareText = new Intl.Collator('en', { numeric: true }).compare;
