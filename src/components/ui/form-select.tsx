import { type FieldValues, useController } from 'react-hook-form';

import type { Bound } from '@/components/ui/form-fields';
import { SelectField, type SelectFieldProps } from '@/components/ui/select-field';

/** Apart from the other fields, since its sheet brings libraries that sign-in should not wait for. */
export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, SelectFieldProps<unknown>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
