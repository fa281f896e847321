import type { DateFieldProps } from '@/components/ui/date-field';
import { Field, fieldBoxClasses } from '@/components/ui/field';

// The native picker draws nothing on web, and the browser has its own.
export function DateField({ value, onChange, isOptional, ...field }: DateFieldProps) {
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        required={!isOptional}
        max="9999-12-31"
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        className={`${fieldBoxClasses(field.error)} w-full min-w-0 font-sans text-[16px] text-ink outline-none focus:border-lavender`}
      />
    </Field>
  );
}
