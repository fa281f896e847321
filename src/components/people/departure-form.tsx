import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SelectField } from '@/components/ui/select-field';
import { useRecordOptions } from '@/hooks/use-record-options';
import { useTask } from '@/hooks/use-task';
import { askToConfirm } from '@/stores/dialog-store';

type DepartureFormProps = {
  leaverId: string;
  defaultHeirId: string;
  buttonLabel: string;
  question: { title: string; message: string; confirmLabel: string };
  onDepart: (heirId: string) => Promise<void>;
};

/** For leaving and for removing: who takes over the records, then a confirmation. */
export function DepartureForm({
  leaverId,
  defaultHeirId,
  buttonLabel,
  question,
  onDepart,
}: DepartureFormProps) {
  const staying = useRecordOptions('members').filter(({ value }) => value !== leaverId);
  const [heirId, setHeirId] = useState(defaultHeirId);
  const departing = useTask(async () => {
    if (await askToConfirm({ ...question, isDestructive: true })) await onDepart(heirId);
  });

  return (
    <View className="gap-4">
      <SelectField
        label="Records go to"
        hint="Leads, contacts, deals, projects, deadlines, documents, notes and drafts. Hours and authorship stay as they are."
        options={staying}
        value={heirId}
        onChange={setHeirId}
      />
      <Button look="danger" label={buttonLabel} onPress={departing.run} isBusy={departing.isBusy} />
    </View>
  );
}
