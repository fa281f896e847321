import { FormProvider } from 'react-hook-form';

import { DeadlineFields } from '@/components/planning/deadline-fields';
import { RecordFormScreen } from '@/components/records/record-form-screen';
import { RecordGate } from '@/components/records/record-gate';
import { useRecordForm } from '@/hooks/records/use-record-form';
import { deadlineNoun } from '@domain/rules/deadline-words';
import { type Deadline, deadlineFields } from '@domain/schemas/projects';

type DeadlineFormProps = { deadline: Deadline };

function DeadlineForm({ deadline }: DeadlineFormProps) {
  const { form, editor } = useRecordForm(
    'deadlines',
    deadline,
    deadlineFields,
    deadlineFields.parse(deadline),
  );

  return (
    <RecordFormScreen editor={{ ...editor, noun: deadlineNoun(deadline) }}>
      <FormProvider {...form}>
        <DeadlineFields openedProjectId={deadline.projectId} />
      </FormProvider>
    </RecordFormScreen>
  );
}

type EditDeadlineScreenProps = { id: string };

export function EditDeadlineScreen({ id }: EditDeadlineScreenProps) {
  return (
    <RecordGate collection="deadlines" id={id}>
      {(deadline) => <DeadlineForm deadline={deadline} />}
    </RecordGate>
  );
}
