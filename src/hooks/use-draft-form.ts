import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useStudio } from '@/hooks/use-studio';
import { askToConfirm } from '@/stores/dialog-store';
import { formDrafts } from '@/stores/form-drafts';
import { changedFields } from '@domain/rules/undo';

/** A validated form whose unsaved text is still there after leaving it by a tab, a link or Back. */
export function useDraftForm<Input extends FieldValues, Output extends FieldValues>(
  name: string,
  schema: z.ZodType<Output, Input>,
  initialValues: Input,
) {
  const key = `${useStudio().studio.id}/${name}`;
  const [openedWith] = useState(initialValues);
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: { ...openedWith, ...formDrafts.get(key) } as DefaultValues<Input>,
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => void formDrafts.set(key, changedFields(openedWith, values)),
      }),
    [subscribe, key, openedWith],
  );

  const clearDraft = () => void formDrafts.delete(key);

  /** For Cancel: asks before dropping typed text, and resolves to whether the form may close. */
  async function discardDraft() {
    const isUntouched = Object.keys(formDrafts.get(key) ?? {}).length === 0;
    const mayClose =
      isUntouched ||
      (await askToConfirm({
        title: 'Discard your changes?',
        message: 'What you typed has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (mayClose) clearDraft();
    return mayClose;
  }

  return { form, openedWith, clearDraft, discardDraft };
}
