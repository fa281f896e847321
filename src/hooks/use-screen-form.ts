import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useDraftForm } from '@/hooks/use-draft-form';
import { useGo } from '@/hooks/use-go';
import { useTask } from '@/hooks/use-task';

/** Resolves to a route to open in the form's place, or to nothing to go back. */
type Save<Input, Output> = (fields: Output, openedWith: Input) => Promise<string | void>;

type ScreenForm<Input, Output> = {
  /** What its unsaved text is kept under. */
  name: string;
  schema: z.ZodType<Output, Input>;
  initialValues: NoInfer<Input>;
  /** Where closing leads when the form was opened by a link. */
  backTo: string;
  save: Save<NoInfer<Input>, Output>;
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
  const { form, openedWith, clearDraft, discardDraft } = useDraftForm(name, schema, initialValues);

  /** Validates, saves and closes. A second button may save in another way. */
  const submitWith = (write: Save<Input, Output>) =>
    form.handleSubmit(async (fields) => {
      const nextRoute = await write(fields, openedWith);
      clearDraft();
      if (nextRoute) go.replace(nextRoute);
      else go.back(backTo);
    });
  const saving = useTask(submitWith(save));

  /** Resolves to whether the form closed. */
  async function cancel() {
    const mayClose = await discardDraft();
    if (mayClose) go.back(backTo);
    return mayClose;
  }

  return { form, submitWith, editor: { saving, cancel } };
}
