import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { Field, fieldBoxClasses, type FieldProps } from '@/components/ui/field';
import { COLORS } from '@/constants/theme';
import { classNames } from '@/utils/class-names';

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  number: { inputMode: 'decimal' },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
  long: { multiline: true, textAlignVertical: 'top' },
} satisfies Record<string, TextInputProps>;

export type TextFieldProps = FieldProps &
  TextInputProps & { kind?: keyof typeof KINDS; ref?: Ref<TextInput> };

export function TextField({
  label,
  hint,
  error,
  className,
  kind = 'text',
  ...props
}: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={COLORS.faint}
        selectionColor={COLORS.lavender}
        className={classNames(
          fieldBoxClasses(error),
          'text-[16px] text-ink outline-none',
          error ? 'focus:bg-red/10' : 'focus:border-lavender',
          kind === 'long' && 'h-28 leading-[22px]',
        )}
        {...KINDS[kind]}
        {...props}
      />
    </Field>
  );
}
