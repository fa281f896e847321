import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Field, type FieldProps } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { COLORS } from '@/constants/theme';
import { type Day, formatDay } from '@domain/rules/dates';

export type DateFieldProps = FieldProps & {
  value: Day | null;
  onChange: (day: Day | null) => void;
  isOptional?: boolean;
};

export function DateField({ value, onChange, isOptional, ...field }: DateFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function choose(day: Day | null) {
    setIsOpen(false);
    onChange(day);
  }

  return (
    <Field {...field}>
      <FieldButton
        {...field}
        icon="calendar-outline"
        text={value && formatDay(value)}
        placeholder="Choose a date"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          themeVariant="dark"
          accentColor={COLORS.lavender}
          value={value ? parseISO(value) : new Date()}
          onValueChange={(_event, date) => choose(lightFormat(date, 'yyyy-MM-dd'))}
          onDismiss={() => setIsOpen(false)}
        />
      )}
      {isOptional && value ? (
        <Button look="text" label="Clear date" onPress={() => choose(null)} />
      ) : null}
    </Field>
  );
}
