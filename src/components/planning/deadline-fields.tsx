import { useFormContext } from 'react-hook-form';

import { FormDate, FormText } from '@/components/ui/form-fields';
import { FormSelect } from '@/components/ui/form-select';
import { useProjectOptions } from '@/hooks/projects/use-project-options';
import type { DeadlineFields as Fields } from '@domain/schemas/projects';

type DeadlineFieldsProps = { openedProjectId: string | null };

/** What the forms for a new deadline and an existing one have in common. */
export function DeadlineFields({ openedProjectId }: DeadlineFieldsProps) {
  const { control } = useFormContext<Fields>();
  const projects = [
    { value: null, label: 'No project (a task)' },
    ...useProjectOptions(openedProjectId),
  ];

  return (
    <>
      <FormText control={control} name="title" label="Title" />
      <FormDate control={control} name="dueAt" label="Due" />
      <FormSelect control={control} name="projectId" label="Project" options={projects} />
    </>
  );
}
