import { RecordFormScreen } from '@/components/records/record-form-screen';
import { RecordGate } from '@/components/records/record-gate';
import { FormChips, FormText } from '@/components/ui/form-fields';
import { useRecordForm } from '@/hooks/records/use-record-form';
import { optionsOf } from '@/utils/options';
import { COLLECTIONS } from '@domain/collections';
import { choosableStatuses } from '@domain/rules/crm';
import { type Lead, leadFields } from '@domain/schemas/crm';

type LeadFormProps = { lead?: Lead };

function LeadForm({ lead }: LeadFormProps) {
  const initialValues = lead ? leadFields.parse(lead) : COLLECTIONS.leads.editable.blank();
  const { form, editor } = useRecordForm('leads', lead, leadFields, initialValues);
  const { control } = form;

  return (
    <RecordFormScreen editor={editor}>
      <FormText control={control} name="name" label="Name" kind="name" />
      <FormText control={control} name="email" label="Email" kind="email" />
      <FormText control={control} name="phone" label="Phone" kind="phone" />
      <FormText
        control={control}
        name="source"
        label="Source"
        placeholder="Referral, website, Instagram"
      />
      <FormChips
        control={control}
        name="status"
        label="Status"
        options={optionsOf(choosableStatuses(lead))}
      />
      <FormText control={control} name="notes" label="Notes" kind="long" />
    </RecordFormScreen>
  );
}

type LeadFormScreenProps = { id?: string };

export function LeadFormScreen({ id }: LeadFormScreenProps) {
  if (!id) return <LeadForm />;
  return (
    <RecordGate collection="leads" id={id}>
      {(lead) => <LeadForm lead={lead} />}
    </RecordGate>
  );
}
