import { type CollectionName, specOf } from '@domain/collections';
import type { FieldValues } from '@domain/schemas/action';
import { type CsvCell, writeCsv } from '@server/services/csv/write-csv';

function toCell(field: string, value: unknown) {
  if (field.endsWith('At') && typeof value === 'number') return new Date(value).toISOString();
  return value && typeof value === 'object' ? JSON.stringify(value) : (value as CsvCell);
}

/** A column for each field, worded as on an approval card where the collection says how. */
export function recordsCsv(name: CollectionName, records: FieldValues[]) {
  const formats = specOf(name).editable?.formats;
  const fields = [...new Set(['id', ...records.flatMap(Object.keys)])];
  return writeCsv(
    fields,
    records.map((record) =>
      fields.map((field) => formats?.[field]?.(record as never) ?? toCell(field, record[field])),
    ),
  );
}
