import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { FormText } from '@/components/ui/form-fields';
import { Sheet } from '@/components/ui/sheet';
import { useSheetForm } from '@/hooks/use-sheet-form';
import { newId } from '@/services/firebase/new-id';
import { createOwnRecord } from '@/stores/record-writes';
import { COLLECTIONS } from '@domain/collections';
import { contactFields } from '@domain/schemas/crm';

type NewContactSheetProps = { noun: string; onAdded: (id: string) => void; onClose: () => void };

export function NewContactSheet({ noun, onAdded, onClose }: NewContactSheetProps) {
  const [id] = useState(newId);
  const { control, saving } = useSheetForm({
    name: 'contacts/sheet',
    schema: contactFields,
    initialValues: COLLECTIONS.contacts.editable.blank(),
    errorField: 'name',
    async save(fields) {
      await createOwnRecord('contacts', id, fields);
      onAdded(id);
      onClose();
    },
  });

  return (
    <Sheet title={`New ${noun}`} onClose={onClose}>
      <FormText control={control} name="name" label="Name" kind="name" />
      <FormText
        control={control}
        name="email"
        label="Email"
        kind="email"
        hint="You can add the rest later, in CRM."
      />
      <Button label={`Add ${noun}`} onPress={saving.run} isBusy={saving.isBusy} />
    </Sheet>
  );
}
