import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { NewContactSheet } from '@/components/crm/new-contact-sheet';
import type { Bound } from '@/components/ui/form-fields';
import { IconButton } from '@/components/ui/icon-button';
import { SelectField } from '@/components/ui/select-field';
import { useRecordOptions } from '@/hooks/use-record-options';
import { sentenceCase } from '@domain/rules/words';

/** Chooses a contact, or adds one without leaving the form. */
export function ContactSelect<Values extends FieldValues, Output>({
  control,
  name,
  noun,
}: Bound<Values, Output, { noun: 'client' | 'contact' }>) {
  const { field } = useController({ control, name });
  const contacts = useRecordOptions('contacts');
  const [isAdding, setIsAdding] = useState(false);

  return (
    <View className="flex-row items-end gap-1">
      <SelectField
        label={sentenceCase(noun)}
        options={[{ value: null, label: `No ${noun}` }, ...contacts]}
        value={field.value}
        onChange={field.onChange}
        className="flex-1"
      />
      <View className="pb-[3px]">
        <IconButton
          icon="person-add-outline"
          tone="lavender"
          label={`Add a new ${noun}`}
          onPress={() => setIsAdding(true)}
        />
      </View>
      {isAdding && (
        <NewContactSheet noun={noun} onAdded={field.onChange} onClose={() => setIsAdding(false)} />
      )}
    </View>
  );
}
