import { ContactSelect } from '@/components/crm/contact-select';
import { RecordFormScreen } from '@/components/records/record-form-screen';
import { RecordGate } from '@/components/records/record-gate';
import { FormChips, FormDate, FormText } from '@/components/ui/form-fields';
import { useRecordForm } from '@/hooks/records/use-record-form';
import { useStudio } from '@/hooks/use-studio';
import { optionsOf } from '@/utils/options';
import { COLLECTIONS } from '@domain/collections';
import { toMajorText } from '@domain/rules/money';
import { type Deal, DEAL_STAGES, dealFields } from '@domain/schemas/crm';
import { dealFormSchema } from '@domain/schemas/crm-forms';

type DealFormProps = { deal?: Deal; contactId?: string };

function DealForm({ deal, contactId }: DealFormProps) {
  const { studio } = useStudio();
  const initialValues = deal
    ? { ...dealFields.parse(deal), value: toMajorText(deal.value, deal.currency) }
    : { ...COLLECTIONS.deals.editable.blank(studio), value: '', contactId: contactId ?? null };
  const { currency } = initialValues;
  const { form, editor } = useRecordForm('deals', deal, dealFormSchema(currency), initialValues);
  const { control } = form;

  return (
    <RecordFormScreen editor={editor}>
      <FormText control={control} name="title" label="Title" />
      <ContactSelect control={control} name="contactId" noun="contact" />
      <FormText
        control={control}
        name="value"
        label="Value"
        kind="number"
        hint={`In ${currency}`}
      />
      <FormChips control={control} name="stage" label="Stage" options={optionsOf(DEAL_STAGES)} />
      <FormDate control={control} name="expectedClose" label="Expected close" isOptional />
    </RecordFormScreen>
  );
}

type DealFormScreenProps = { id?: string; contactId?: string };

export function DealFormScreen({ id, contactId }: DealFormScreenProps) {
  if (!id) return <DealForm contactId={contactId} />;
  return (
    <RecordGate collection="deals" id={id}>
      {(deal) => <DealForm deal={deal} />}
    </RecordGate>
  );
}
