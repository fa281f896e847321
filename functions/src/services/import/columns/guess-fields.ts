import type { CrmList } from '@domain/schemas/crm';
import { ADDRESS_PARTS, IMPORT_FIELDS, type ImportField } from '@domain/schemas/import';
import { fieldOfHeader } from '@server/services/import/columns/read-header';
import type { Table } from '@server/services/import/files/read-table';

const SAMPLE_ROWS = 50;
const EMAIL_SHAPE = /^[^\s@]{1,64}@[^\s@]{3,190}$/;
const PHONE_SHAPE = /^(?!\d{1,4}([-./])\d\d?\1\d{1,4}$)[+(\d][\d ()./-]{6,24}$/;
const NAME_SHAPE = /^\p{L}[\p{L}\p{M} .,'’&-]{1,60}$/u;
const WHOLE_NAME_HEADER = /full|display|complet|vollst/i;
const CLIENT_HEADER = /client|customer|kunde|bauherr/i;
const BARE_NAME_HEADER = /^(name|nombre|nom|nome)$/i;

/** What each column holds, by its header and, where that says nothing, by its values. */
export function guessFields({ headers, rows }: Table, list: CrmList) {
  const fields = headers.map(fieldOfHeader);
  const has = (...wanted: ImportField[]) => wanted.some((field) => fields.includes(field));

  function assign(to: ImportField, fits: (column: number) => boolean) {
    const column = fields.findIndex((_field, index) => fits(index));
    if (column >= 0 && !has(to)) fields[column] = to;
  }

  function holds(shape: RegExp, column: number) {
    const values = rows.slice(0, SAMPLE_ROWS).flatMap(({ cells }) => cells[column] || []);
    return values.filter((value) => shape.test(value)).length * 2 > values.length;
  }

  const looksLike = (shape: RegExp) => (column: number) =>
    !fields[column] && !/owner/i.test(headers[column] ?? '') && holds(shape, column);

  // "Name" beside "Vorname" is the last name, and "Nombre" beside "Apellidos" the first.
  const isNamePart = (column: number) =>
    fields[column] === 'name' && !WHOLE_NAME_HEADER.test(headers[column] ?? '');
  if (has('firstName')) assign('lastName', isNamePart);
  if (has('lastName')) assign('firstName', isNamePart);

  if (list === 'deals') assign('title', (column) => BARE_NAME_HEADER.test(headers[column] ?? ''));
  if (list === 'leads' && !has('firstName', 'lastName'))
    assign('name', (column) => fields[column] === 'title');

  // A second column of names is something else: "Client" beside "Contact" is the company.
  const nameColumns = () => fields.flatMap((field, column) => (field === 'name' ? column : []));
  const isSpareName = (column: number) => fields[column] === 'name' && nameColumns().length > 1;
  assign('email', (column) => isSpareName(column) && holds(EMAIL_SHAPE, column));
  assign('phone', (column) => isSpareName(column) && holds(PHONE_SHAPE, column));
  assign('company', (column) => isSpareName(column) && CLIENT_HEADER.test(headers[column] ?? ''));
  for (const column of nameColumns().slice(1)) fields[column] = 'detail';

  assign('email', looksLike(EMAIL_SHAPE));
  // Under a header, a long number is as likely to be an id.
  if (!headers.some(Boolean)) assign('phone', looksLike(PHONE_SHAPE));
  if (has('email', 'phone') && !has('firstName', 'lastName', 'company', 'title'))
    assign('name', looksLike(NAME_SHAPE));

  const allowed: readonly (ImportField | null)[] = IMPORT_FIELDS[list];
  return fields.map((field) => {
    if (allowed.includes(field)) return field;
    return list === 'leads' && ADDRESS_PARTS.some((part) => part === field) ? 'detail' : null;
  });
}
