import isEqual from 'fast-deep-equal';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { Chips } from '@/components/ui/chips';
import { Field } from '@/components/ui/field';
import { askToConfirm } from '@/stores/dialog-store';
import { PROJECT_TEMPLATES, type TemplateName } from '@domain/rules/project-templates';
import { type ProjectFormValues, templateValues } from '@domain/schemas/project-form';
import type { ProjectFields } from '@domain/schemas/projects';

const OPTIONS = Object.entries(PROJECT_TEMPLATES).map(([name, { label }]) => ({
  value: name as TemplateName,
  label,
}));

type TemplateFieldProps = { form: UseFormReturn<ProjectFormValues, unknown, ProjectFields> };

export function TemplateField({ form }: TemplateFieldProps) {
  const template = useWatch({ control: form.control, name: 'template' }) ?? 'blank';

  async function choose(name: TemplateName) {
    const mayReplace =
      isEqual(form.getValues('phases'), templateValues(template).phases) ||
      (await askToConfirm({
        title: 'Replace the phases?',
        message: 'The changes that you made to them will be lost.',
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (!mayReplace) return;
    form.setValue('template', name);
    form.setValue('phases', templateValues(name).phases);
    form.clearErrors('phases');
  }

  return (
    <Field label="Template">
      <Chips label="Template" options={OPTIONS} value={template} onChange={choose} />
    </Field>
  );
}
