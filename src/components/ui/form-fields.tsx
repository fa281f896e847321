import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Chips } from '@/components/ui/chips';
import { DateField, type DateFieldProps } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import type { SelectFieldProps } from '@/components/ui/select-field';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

export type Bound<Values extends FieldValues, Output, Props> = Omit<
  Props,
  'value' | 'onChange' | 'error'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, TextFieldProps>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, DateFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: Bound<Values, Output, SelectFieldProps<unknown>>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <Chips label={props.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
