import { useController } from 'react-hook-form';

import { FormScreen } from '@/components/layout/form-screen';
import { Button } from '@/components/ui/button';
import { ChoiceRow } from '@/components/ui/choice-row';
import { FormDate, FormText } from '@/components/ui/form-fields';
import { FormSelect } from '@/components/ui/form-select';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SelectField } from '@/components/ui/select-field';
import { PUNCTUATION_KEYPAD } from '@/constants/finance';
import { useTimeEntryForm } from '@/hooks/finance/use-time-entry-form';
import { useProjectOptions } from '@/hooks/projects/use-project-options';
import { useGo } from '@/hooks/use-go';
import { useRecords } from '@/hooks/use-records';
import { phaseUnderWay } from '@domain/queries/hours';
import type { TimeEntry } from '@domain/schemas/time-entry';

type TimeEntryFormScreenProps = { entry?: TimeEntry; projectId?: string };

export function TimeEntryFormScreen({ entry, projectId }: TimeEntryFormScreenProps) {
  const go = useGo();
  const { form, editor, deleting } = useTimeEntryForm(entry, projectId);
  const { control, setValue } = form;
  const chosen = useController({ control, name: 'projectId' });
  const billable = useController({ control, name: 'billable' }).field;
  const projects = useRecords('projects');
  const options = useProjectOptions(chosen.field.value);
  const phases = projects.find(({ id }) => id === chosen.field.value)?.phases ?? [];

  function chooseProject(id: string) {
    if (id !== chosen.field.value)
      setValue('phaseId', phaseUnderWay(projects.find((project) => project.id === id)));
    chosen.field.onChange(id);
  }

  return (
    <FormScreen title={entry ? 'Edit time' : 'Log time'} editor={editor}>
      {options.length === 0 && (
        <Notice
          accent="lavender"
          message="Time is logged on a project, and the studio has none yet."
        >
          <Button look="outline" label="Add project" onPress={() => go.to('projects/new')} />
        </Notice>
      )}
      <SelectField
        label="Project"
        options={options}
        value={chosen.field.value}
        onChange={chooseProject}
        error={chosen.fieldState.error?.message}
      />
      {phases.length > 0 && (
        <FormSelect
          control={control}
          name="phaseId"
          label="Phase"
          options={[
            ...phases.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: 'Outside any phase' },
          ]}
        />
      )}
      <FormText
        control={control}
        name="minutes"
        label="Time"
        placeholder="1:30, 1.5 or 90m"
        onSubmitEditing={() => editor.saving.run()}
        {...PUNCTUATION_KEYPAD}
      />
      <FormDate control={control} name="day" label="Date" />
      <FormText control={control} name="note" label="Note" placeholder="What you worked on" />
      <RowGroup>
        <ChoiceRow
          kind="switch"
          title="Billable"
          isOn={billable.value}
          onChange={billable.onChange}
        />
      </RowGroup>
      {entry && (
        <Button
          look="danger"
          label="Delete entry"
          onPress={() => deleting.run(entry.id)}
          isBusy={deleting.isBusy}
        />
      )}
    </FormScreen>
  );
}
