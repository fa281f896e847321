import { ColumnList } from '@/components/import/column-list';
import { RowReports } from '@/components/import/row-reports';
import { Chips } from '@/components/ui/chips';
import { Notice } from '@/components/ui/notice';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/hooks/use-studio';
import { formatDay } from '@domain/rules/dates';
import { DAY_ORDERS, type ImportChoices, type ImportPreview } from '@domain/schemas/import';

const asOption = (value: string) => ({ value, label: value });

type ImportReviewProps = {
  choices: ImportChoices;
  preview: ImportPreview;
  onChange: (choices: ImportChoices) => void;
};

/** What the file would do, with every guess open to correction. */
export function ImportReview({ choices, preview, onChange }: ImportReviewProps) {
  const { studio } = useStudio();
  const { list } = choices;
  const { sheets, ambiguousDay, likelyCurrency } = preview;

  return (
    <>
      {sheets.length > 1 && (
        <SelectField
          label="Sheet"
          options={sheets.map(asOption)}
          value={preview.sheet}
          onChange={(sheet) => onChange({ list, sheet })}
        />
      )}
      {ambiguousDay && (
        <Notice
          accent="gold"
          icon="calendar-outline"
          message={`Which day is “${ambiguousDay.text}”? The other dates are read the same way.`}
        >
          <Chips
            label="Order of day and month"
            options={DAY_ORDERS.map((value) => ({ value, label: formatDay(ambiguousDay[value]) }))}
            value={choices.dayOrder}
            onChange={(dayOrder) => onChange({ ...choices, dayOrder })}
          />
        </Notice>
      )}
      {likelyCurrency !== studio.currency && (
        <Notice
          accent="gold"
          icon="cash-outline"
          message={`Some amounts in this file are in ${likelyCurrency}. Choose the currency for those with no symbol.`}
        >
          <Chips
            label="Currency"
            options={[likelyCurrency, studio.currency].map(asOption)}
            value={choices.currency ?? likelyCurrency}
            onChange={(currency) => onChange({ ...choices, currency })}
          />
        </Notice>
      )}
      <RowReports rows={preview.rows} tense="planned" />
      {list === 'deals' && (
        <Text variant="caption">A deal’s client who is not yet a contact is added as one.</Text>
      )}
      <ColumnList
        list={list}
        columns={preview.columns}
        onChange={(fields) => onChange({ ...choices, fields })}
      />
    </>
  );
}
