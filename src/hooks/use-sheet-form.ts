import type { FieldPath, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useDraftForm } from '@/hooks/use-draft-form';
import { useTask } from '@/hooks/use-task';
import { describeError } from '@/services/firebase/describe-error';

type SheetForm<Input extends FieldValues, Output> = {
  name: string;
  schema: z.ZodType<Output, Input>;
  initialValues: NoInfer<Input>;
  errorField: NoInfer<FieldPath<Input>>;
  save: (fields: Output) => Promise<unknown>;
};

/** A form in a sheet. A failure shows under `errorField`, since the sheet would cover a toast. */
export function useSheetForm<Input extends FieldValues, Output extends FieldValues>({
  name,
  schema,
  initialValues,
  errorField,
  save,
}: SheetForm<Input, Output>) {
  const { form, clearDraft } = useDraftForm(name, schema, initialValues);
  const saving = useTask(
    () => form.handleSubmit((fields) => save(fields).then(clearDraft))(),
    (error) => form.setError(errorField, { message: describeError(error) }),
  );
  return { control: form.control, saving };
}
