import { type Control, useWatch } from 'react-hook-form';

import { FormText } from '@/components/ui/form-fields';
import { FormSelect } from '@/components/ui/form-select';
import { currencyOptions, timeZoneOptions } from '@/utils/studio-options';
import type { StudioFields } from '@domain/schemas/studio';

type StudioFormFieldsProps = { control: Control<StudioFields, unknown, StudioFields> };

export function StudioFormFields({ control }: StudioFormFieldsProps) {
  const timeZone = useWatch({ control, name: 'timeZone' });
  return (
    <>
      <FormText control={control} name="name" label="Studio name" kind="name" />
      <FormSelect
        control={control}
        name="currency"
        label="Currency"
        hint="For new deals, fees and invoices. Lintel never converts an amount."
        options={currencyOptions()}
      />
      <FormSelect
        control={control}
        name="timeZone"
        label="Time zone"
        hint="Decides when a day ends and a deadline becomes overdue."
        options={timeZoneOptions(timeZone)}
      />
    </>
  );
}
