import { z } from 'zod';

import { IMPORT_MAX_COLUMNS } from '@domain/limits/import';
import { CRM_LISTS } from '@domain/schemas/crm';
import { currencyField, idField, recordShape } from '@domain/schemas/fields';

const PERSON = [
  'name',
  'firstName',
  'middleName',
  'lastName',
  'company',
  'email',
  'phone',
] as const;
export const ADDRESS_PARTS = [
  'address',
  'street',
  'city',
  'region',
  'postcode',
  'country',
] as const;

/** What a column can hold, for each list. `detail` goes to the notes under the column's name. */
export const IMPORT_FIELDS = {
  leads: [...PERSON, 'source', 'status', 'created', 'notes', 'detail'],
  contacts: [...PERSON, ...ADDRESS_PARTS, 'notes', 'detail'],
  deals: ['title', 'value', 'currency', 'status', 'expectedClose', ...PERSON],
} as const;

const importField = z.enum(Object.values(IMPORT_FIELDS).flat());
export type ImportField = z.infer<typeof importField>;

export const DAY_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DayOrder = (typeof DAY_ORDERS)[number];

/** How to read a file. Whatever is left out is guessed from it. */
export const importChoices = z.object({
  list: z.enum(CRM_LISTS),
  sheet: z.string().optional(),
  /** One for each column; null leaves the column out. */
  fields: z.array(importField.nullable()).max(IMPORT_MAX_COLUMNS).optional(),
  dayOrder: z.enum(DAY_ORDERS).optional(),
  /** For amounts that name none. */
  currency: currencyField.optional(),
});
export type ImportChoices = z.infer<typeof importChoices>;

export const ROW_OUTCOMES = ['added', 'matched', 'refused'] as const;
export type RowOutcome = (typeof ROW_OUTCOMES)[number];

/** `row` is the number that a spreadsheet shows, or a card's place in its file. */
export type RowReport = { row: number; outcome: RowOutcome; title: string; note: string };

export type ImportPreview = {
  sheets: string[];
  sheet: string;
  columns: { header: string; sample: string; field: ImportField | null }[];
  /** A date that reads two ways, where no other date in the file settles the order. */
  ambiguousDay: ({ text: string } & Record<DayOrder, string>) | null;
  /** The one currency that the file names, or else the studio's. */
  likelyCurrency: string;
  rows: RowReport[];
};

export const importSchema = z.object({
  ...recordShape,
  userId: idField,
  fileName: z.string(),
  list: z.enum(CRM_LISTS),
  state: z.enum(['running', 'interrupted', 'done', 'undone']),
  /** Records to write, and how many of them are written. */
  total: z.int(),
  written: z.int(),
});
export type Import = z.infer<typeof importSchema>;
