import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { DeadlineFields } from '@/components/planning/deadline-fields';
import { RecordFormScreen } from '@/components/records/record-form-screen';
import { FormSelect } from '@/components/ui/form-select';
import { usePlanningView } from '@/hooks/planning/use-planning-view';
import { useRecordForm } from '@/hooks/records/use-record-form';
import { useRecordOptions } from '@/hooks/use-record-options';
import { useStudio } from '@/hooks/use-studio';
import { createDeadline } from '@/stores/projects/create-deadline';
import { assignedDeadlineFields } from '@domain/schemas/projects';

type NewDeadlineScreenProps = { projectId?: string };

/** For a project or, from Planning, for the day, person and project that are chosen there. */
export function NewDeadlineScreen({ projectId }: NewDeadlineScreenProps) {
  const { me, today } = useStudio();
  const planning = usePlanningView();
  const chosen: Partial<typeof planning> = projectId ? { projectId } : planning;
  const [initialValues] = useState({
    title: '',
    done: false,
    dueAt: chosen.day ?? today,
    projectId: chosen.projectId ?? null,
    ownerId: chosen.ownerId ?? me.id,
  });
  const { form, editor } = useRecordForm(
    'deadlines',
    undefined,
    assignedDeadlineFields,
    initialValues,
    {
      create: createDeadline,
      returnTo: projectId ? `projects/${projectId}` : 'planning',
    },
  );
  const people = useRecordOptions('members');

  return (
    <RecordFormScreen editor={projectId ? editor : { ...editor, noun: 'deadline or task' }}>
      <FormProvider {...form}>
        <DeadlineFields openedProjectId={initialValues.projectId} />
      </FormProvider>
      <FormSelect control={form.control} name="ownerId" label="Assigned to" options={people} />
    </RecordFormScreen>
  );
}
