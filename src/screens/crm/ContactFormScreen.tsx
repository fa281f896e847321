import { RecordFormScreen } from '@/components/records/record-form-screen';
import { RecordGate } from '@/components/records/record-gate';
import { FormText } from '@/components/ui/form-fields';
import { useRecordForm } from '@/hooks/records/use-record-form';
import { COLLECTIONS } from '@domain/collections';
import { type Contact, contactFields } from '@domain/schemas/crm';

type ContactFormProps = { contact?: Contact };

function ContactForm({ contact }: ContactFormProps) {
  const initialValues = contact
    ? contactFields.parse(contact)
    : COLLECTIONS.contacts.editable.blank();
  const { form, editor } = useRecordForm('contacts', contact, contactFields, initialValues);
  const { control } = form;

  return (
    <RecordFormScreen editor={editor}>
      <FormText control={control} name="name" label="Name" kind="name" />
      <FormText control={control} name="company" label="Company" kind="name" />
      <FormText control={control} name="email" label="Email" kind="email" />
      <FormText control={control} name="phone" label="Phone" kind="phone" />
      <FormText control={control} name="address" label="Address" kind="long" />
      <FormText control={control} name="notes" label="Notes" kind="long" />
    </RecordFormScreen>
  );
}

type ContactFormScreenProps = { id?: string };

export function ContactFormScreen({ id }: ContactFormScreenProps) {
  if (!id) return <ContactForm />;
  return (
    <RecordGate collection="contacts" id={id}>
      {(contact) => <ContactForm contact={contact} />}
    </RecordGate>
  );
}
