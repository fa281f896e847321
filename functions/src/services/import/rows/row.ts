import type { z } from 'zod';

import { editableSpecOf } from '@domain/collections';
import type { CrmList } from '@domain/schemas/crm';
import type { ImportField } from '@domain/schemas/import';
import { unreadable } from '@server/services/import/files/sheet';

const QUOTE_MAX_CHARS = 60;

/** A cell that holds something, with what its column stands for. */
export type Cell = { field: ImportField; header: string; address: string; text: string };

export function textsOf(cells: Cell[], ...fields: ImportField[]) {
  return fields.flatMap((wanted) =>
    cells.filter(({ field }) => field === wanted).map(({ text }) => text),
  );
}

/** Leaves out what people type for "nothing". */
export function valuesOf(cells: Cell[], field: ImportField) {
  return textsOf(cells, field).filter((text) => !/^([-–—?]+|#?n\/?a|none|null)$/i.test(text));
}

export function oneLine(text = '') {
  return text.replace(/\s+/g, ' ');
}

export function shortened(text: string) {
  const letters = [...oneLine(text.slice(0, QUOTE_MAX_CHARS * 4))];
  const start = letters.slice(0, QUOTE_MAX_CHARS).join('');
  return letters.length > QUOTE_MAX_CHARS ? `${start}…` : start;
}

/** Checks a row by the same schema as a form, and names the field that fails. */
export function checked<T>(list: CrmList, schema: z.ZodType<T>, fields: T) {
  const parsed = schema.safeParse(fields);
  if (parsed.success) return parsed.data;

  const { labels } = editableSpecOf(list);
  const problems = parsed.error.issues.map(
    ({ path, message }) => `${labels[String(path[0])]}: ${message}.`,
  );
  throw unreadable(problems.join(' '));
}
