import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { FormText } from '@/components/ui/form-fields';
import { Sheet } from '@/components/ui/sheet';
import { useSaveRecord } from '@/hooks/records/use-save-record';
import { useTask } from '@/hooks/use-task';
import { describeError } from '@/services/firebase/describe-error';
import { changedFields } from '@domain/rules/undo';
import { phaseProgressForm } from '@domain/schemas/project-form';
import type { Phase, Project } from '@domain/schemas/projects';

const QUARTERS = ['0', '25', '50', '75', '100'].map((value) => ({ value, label: `${value}%` }));

type PhaseSheetProps = { project: Project; phase: Phase; onClose: () => void };

/** Sets how far one phase has come. */
export function PhaseSheet({ project, phase, onClose }: PhaseSheetProps) {
  const { save, takeOver, owner, needsApproval, mayTakeOver } = useSaveRecord('projects', project);
  const { control, handleSubmit, setValue, setError } = useForm({
    resolver: zodResolver(phaseProgressForm),
    defaultValues: { percent: String(phase.percent) },
  });
  const typed = useWatch({ control, name: 'percent' });

  const submitWith = (write: typeof save) =>
    handleSubmit(async ({ percent }) => {
      const phases = project.phases.map((other) =>
        other.id === phase.id ? { ...other, percent } : other,
      );
      await write(changedFields(project, { phases }));
      onClose();
    });
  // A toast would lie under the sheet.
  const showError = (error: unknown) => setError('percent', { message: describeError(error) });
  const saving = useTask(submitWith(save), showError);
  const takingOver = useTask(submitWith(takeOver), showError);

  return (
    <Sheet title={phase.name} onClose={onClose}>
      <Chips
        label="Common steps"
        options={QUARTERS}
        value={typed}
        onChange={(value) => setValue('percent', value, { shouldValidate: true })}
      />
      <FormText
        control={control}
        name="percent"
        label="Per cent done"
        hint={
          needsApproval && owner
            ? `${owner.name} owns this project, and approves your change.`
            : undefined
        }
        kind="number"
        selectTextOnFocus
        onSubmitEditing={() => saving.run()}
      />
      <Button
        label={needsApproval ? 'Suggest change' : 'Save'}
        onPress={saving.run}
        isBusy={saving.isBusy}
      />
      {mayTakeOver && (
        <Button
          look="text"
          label="Take over and save"
          onPress={takingOver.run}
          isBusy={takingOver.isBusy}
        />
      )}
    </Sheet>
  );
}
