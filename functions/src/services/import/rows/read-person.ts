import { type ContactFields, contactFields } from '@domain/schemas/crm';
import { emailField } from '@domain/schemas/fields';
import { ADDRESS_PARTS } from '@domain/schemas/import';
import { VALUE_SEPARATOR } from '@server/services/import/files/read-vcards';
import { unreadable } from '@server/services/import/files/sheet';
import {
  type Cell,
  checked,
  oneLine,
  shortened,
  textsOf,
  valuesOf,
} from '@server/services/import/rows/row';

const EMAIL_SEPARATORS = new RegExp(`${VALUE_SEPARATOR}|[,;\\n]| [/|] `);
/** Phones wrap a copied number in marks of writing direction. */
const INVISIBLE = /\p{Cf}/gu;

/** What a spreadsheet makes of a long number when it saves CSV: 4.47911E+11. */
const ROUNDED_NUMBER = /^\d[.,]\d+E\+\d+$/i;

function distinct(texts: string[]) {
  return [...new Set(texts.map((text) => text.trim()))].filter(Boolean);
}

/** Reads "Ana <ana@x.example>" and "a@x.example b@x.example", but not half of "ana ruiz@x.example". */
function addressesIn(text: string) {
  const bare = (/<([^<>]+)>/.exec(text)?.[1] ?? text).replace(INVISIBLE, '').trim();
  const words = bare.replace(/^mailto:/, '').split(/\s+/);
  return words.every((word) => word.includes('@')) ? words : [bare];
}

function readEmails(cells: Cell[]) {
  const texts = valuesOf(cells, 'email');
  const all = distinct(
    texts.flatMap((text) => text.toLowerCase().split(EMAIL_SEPARATORS)).flatMap(addressesIn),
  );
  const email = all.find((text) => emailField.safeParse(text).success) ?? '';
  if (!email && all.length > 0)
    throw unreadable(`“${shortened(texts.join(', '))}” is not a valid email address.`);
  return [email, ...all.filter((text) => text !== email)];
}

function readPhones(cells: Cell[]) {
  const texts = valuesOf(cells, 'phone');
  const rounded = texts.find((text) => ROUNDED_NUMBER.test(text));
  if (rounded)
    throw unreadable(
      `A spreadsheet has rounded the phone number to “${shortened(rounded)}”. Import the original file, or type the number as text.`,
    );

  return distinct(
    texts
      .flatMap((text) => text.split(VALUE_SEPARATOR))
      .flatMap((text) =>
        contactFields.shape.phone.safeParse(text).success ? text : text.split(/[,;\n]| \/ /),
      )
      .map((text) => oneLine(text).replace(INVISIBLE, '').replace(/^tel:/i, '')),
  );
}

function readAddresses(cells: Cell[]) {
  const parts = cells.filter(({ field }) => ADDRESS_PARTS.some((part) => part === field));
  return distinct(
    [...new Set(parts.map(({ address }) => address))].flatMap((address) => {
      const own = parts.filter((cell) => cell.address === address);
      const [first = '', ...rest] = textsOf(own, ...ADDRESS_PARTS);
      // Google gives the whole address and then its parts. "2 Bath Road" and "Bath" are both parts.
      const isWhole = /[\n,]/.test(first) && rest.every((part) => first.includes(part));
      return isWhole || first.includes(VALUE_SEPARATOR)
        ? first.split(VALUE_SEPARATOR)
        : [first, ...rest].join(', ');
    }),
  );
}

/** Null for a row that names nobody. What has no field of its own goes to the notes. */
export function readPerson(cells: Cell[]): ContactFields | null {
  const [email = '', ...otherEmails] = readEmails(cells);
  const [phone = '', ...otherPhones] = readPhones(cells);
  const [address = '', ...otherAddresses] = readAddresses(cells);
  const company = oneLine(textsOf(cells, 'company')[0]);
  const ownName =
    textsOf(cells, 'name')[0] ?? textsOf(cells, 'firstName', 'middleName', 'lastName').join(' ');
  const name = oneLine(ownName) || company || email || phone;
  if (!name) return null;

  const notes = [
    ...textsOf(cells, 'notes'),
    ...cells.flatMap(({ field, header, text }) =>
      field === 'detail' ? [header, text].filter(Boolean).join(': ') : [],
    ),
    ...otherEmails.map((other) => `Other email: ${other}`),
    ...otherPhones.map((other) => `Other phone: ${other}`),
    ...otherAddresses.map((other) => `Other address: ${other}`),
  ].join('\n');
  return checked('contacts', contactFields, { name, company, email, phone, address, notes });
}
