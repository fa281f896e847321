import { useState } from 'react';

import { Field, type FieldProps } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { Option } from '@/utils/options';

export type SelectFieldProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  return (
    <Field {...field}>
      <FieldButton
        {...field}
        icon="chevron-down"
        text={chosen?.label}
        placeholder="Choose"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={field.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
