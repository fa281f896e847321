import { useState } from 'react';

import { OptionSheet } from '@/components/ui/option-sheet';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { IMPORT_FIELD_LABELS } from '@/constants/import';
import type { CrmList } from '@domain/schemas/crm';
import { IMPORT_FIELDS, type ImportField, type ImportPreview } from '@domain/schemas/import';

const labelOf = (field: ImportField | null) => (field ? IMPORT_FIELD_LABELS[field] : 'Left out');

type ColumnListProps = {
  list: CrmList;
  columns: ImportPreview['columns'];
  onChange: (fields: (ImportField | null)[]) => void;
};

/** Each column that holds anything, with what it will be read as. */
export function ColumnList({ list, columns, onChange }: ColumnListProps) {
  const [openIndex, setOpenIndex] = useState(-1);
  const open = columns[openIndex];

  return (
    <Section title="Columns">
      <Text variant="caption">Tap a column to change what it is read as.</Text>
      <RowGroup>
        {columns.map(({ header, sample, field }, index) =>
          sample ? (
            <GroupRow
              key={index}
              title={header}
              caption={sample}
              trailing={
                <Text
                  variant="label"
                  tone={field ? 'lavender' : 'faint'}
                  className="max-w-[40%] text-right"
                >
                  {labelOf(field)}
                </Text>
              }
              onPress={() => setOpenIndex(index)}
            />
          ) : null,
        )}
      </RowGroup>
      {open && (
        <OptionSheet
          title={open.header}
          options={[null, ...IMPORT_FIELDS[list]].map((value) => ({
            value,
            label: labelOf(value),
          }))}
          value={open.field}
          onChange={(field) =>
            onChange(columns.map((column) => (column === open ? field : column.field)))
          }
          onClose={() => setOpenIndex(-1)}
        />
      )}
    </Section>
  );
}
