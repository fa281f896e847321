import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { DraftTotals } from '@/components/finance/draft-totals';
import { LineFields } from '@/components/finance/line-fields';
import { FormScreen } from '@/components/layout/form-screen';
import { Button } from '@/components/ui/button';
import { FormDate, FormText } from '@/components/ui/form-fields';
import { Section } from '@/components/ui/section';
import { useScreenForm } from '@/hooks/use-screen-form';
import { INVOICE_MAX_LINES } from '@domain/limits/finance';
import type { DraftFields } from '@domain/schemas/invoice';
import { blankLine, draftForm, type DraftText } from '@domain/schemas/invoice-forms';

type DraftFormProps = {
  title: string;
  eyebrow?: string;
  currency: string;
  name: string;
  initialValues: DraftText;
  backTo: string;
  save: (fields: DraftFields) => Promise<string | void>;
};

export function DraftForm({ title, eyebrow, currency, ...options }: DraftFormProps) {
  const { form, editor } = useScreenForm({ ...options, schema: draftForm(currency) });
  const { control, getValues } = form;
  const { fields: lines, append, remove } = useFieldArray({ control, name: 'lines' });

  return (
    <FormScreen title={title} eyebrow={eyebrow} submitLabel="Save draft" editor={editor}>
      <Section title="Lines" accent="gold">
        {lines.map((line, index) => (
          <LineFields
            key={line.id}
            control={control}
            line={line}
            index={index}
            onRemove={lines.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {lines.length < INVOICE_MAX_LINES && (
          <Button
            look="text"
            icon="add"
            label="Add line"
            onPress={() => append(blankLine(getValues('lines.0.taxPct')))}
          />
        )}
        <DraftTotals control={control} currency={currency} />
      </Section>
      <Section title="Bill to" accent="gold">
        <View className="gap-4">
          <FormText control={control} name="buyer.name" label="Client" kind="name" />
          <FormText multiline control={control} name="buyer.address" label="Address" />
          <FormText control={control} name="buyer.email" label="Email" kind="email" />
          <FormText
            control={control}
            name="buyer.taxId"
            label="Tax ID"
            autoCapitalize="characters"
          />
        </View>
      </Section>
      <Section title="Terms" accent="gold">
        <View className="gap-4">
          <FormDate
            isOptional
            control={control}
            name="datedOn"
            label="Invoice date"
            hint="Leave it empty for the day on which you issue it."
          />
          <FormDate
            isOptional
            control={control}
            name="dueAt"
            label="Due date"
            hint="Leave it empty for your usual payment terms."
          />
          <FormText control={control} name="note" label="Note to the client" kind="long" />
        </View>
      </Section>
    </FormScreen>
  );
}
