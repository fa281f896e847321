import { useWatch } from 'react-hook-form';

import { FormScreen } from '@/components/layout/form-screen';
import { RecordGate } from '@/components/records/record-gate';
import { FormDate, FormText } from '@/components/ui/form-fields';
import { FormSelect } from '@/components/ui/form-select';
import { Notice } from '@/components/ui/notice';
import { useSaveRecord } from '@/hooks/records/use-save-record';
import { useRecordOptions } from '@/hooks/use-record-options';
import { useRecords } from '@/hooks/use-records';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useStudio } from '@/hooks/use-studio';
import { announceOutcome } from '@/stores/action-feedback';
import { runAction } from '@/stores/server-calls';
import { matchContact } from '@domain/rules/same-person';
import type { Lead } from '@domain/schemas/crm';
import { conversionFormSchema } from '@domain/schemas/crm-forms';

type ConversionFormProps = { lead: Lead };

function ConversionForm({ lead }: ConversionFormProps) {
  const { currency } = useStudio().studio;
  const { owner, needsApproval } = useSaveRecord('leads', lead);
  const contacts = useRecords('contacts');
  const options = useRecordOptions('contacts');
  const knownId = lead.contactId ?? matchContact(contacts, lead)?.id ?? null;
  const leadRoute = `crm/leads/${lead.id}`;

  const { form, editor } = useScreenForm({
    name: `${leadRoute}/convert`,
    schema: conversionFormSchema(currency),
    initialValues: {
      contactId: knownId,
      name: lead.name,
      company: '',
      title: lead.name,
      value: '',
      expectedClose: null,
    },
    backTo: leadRoute,
    async save({ contactId, name, company, ...deal }) {
      const person = contactId ? { contactId } : { contact: { name, company } };
      const outcome = await runAction('lead.convert', { id: lead.id, ...person, deal });
      announceOutcome(outcome, 'Lead converted');
    },
  });
  const { control } = form;
  const chosenId = useWatch({ control, name: 'contactId' });

  return (
    <FormScreen
      eyebrow={lead.name}
      title="Convert"
      submitLabel={needsApproval ? 'Suggest conversion' : 'Convert lead'}
      editor={editor}
    >
      <Notice
        accent="lavender"
        message={
          needsApproval
            ? `${owner?.name ?? 'A colleague'} owns this lead, approves its conversion and gets the deal.`
            : 'The lead becomes a contact and a deal, and stays linked to both.'
        }
      />
      <FormSelect
        control={control}
        name="contactId"
        label="Contact"
        hint={knownId && chosenId === knownId ? 'This person is already a contact.' : undefined}
        options={knownId ? options : [{ value: null, label: 'A new contact' }, ...options]}
      />
      {!chosenId && (
        <>
          <FormText control={control} name="name" label="Contact name" kind="name" />
          <FormText control={control} name="company" label="Company" kind="name" />
        </>
      )}
      <FormText control={control} name="title" label="Deal title" />
      <FormText
        control={control}
        name="value"
        label="Value"
        kind="number"
        hint={`In ${currency}`}
      />
      <FormDate control={control} name="expectedClose" label="Expected close" isOptional />
    </FormScreen>
  );
}

type ConvertLeadScreenProps = { id: string };

export function ConvertLeadScreen({ id }: ConvertLeadScreenProps) {
  return (
    <RecordGate collection="leads" id={id}>
      {(lead) => <ConversionForm lead={lead} />}
    </RecordGate>
  );
}
