import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useDraftForm } from '@/hooks/use-draft-form';
import { useGo } from '@/hooks/use-go';
import { useTask } from '@/hooks/use-task';

type ScreenForm<Input, Output> = {
  /** What its unsaved text is kept under. */
  name: string;
  schema: z.ZodType<Output, Input>;
  initialValues: NoInfer<Input>;
  /** Where closing leads when the form was opened by a link. */
  backTo: string;
  /** Resolves to a route to open in the form's place, or to nothing to go back. */
  save: (fields: Output) => Promise<string | void>;
};

/** A form that saves through a function of its own. `FormScreen` draws its `editor`. */
export function useScreenForm<Input extends FieldValues, Output extends FieldValues>({
  name,
  schema,
  initialValues,
  backTo,
  save,
}: ScreenForm<Input, Output>) {
  const go = useGo();
  const { form, clearDraft, discardDraft } = useDraftForm(name, schema, initialValues);

  const saving = useTask(
    form.handleSubmit(async (fields) => {
      const nextRoute = await save(fields);
      clearDraft();
      if (nextRoute) go.replace(nextRoute);
      else go.back(backTo);
    }),
  );

  async function cancel() {
    if (await discardDraft()) go.back(backTo);
  }

  return { form, editor: { saving, cancel } };
}
