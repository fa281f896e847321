import { useState } from 'react';

import { ExportStudioRow } from '@/components/archive/export-studio-row';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { TextField } from '@/components/ui/text-field';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { showToast } from '@/services/feedback/toast';
import { call } from '@/stores/server-calls';
import { departFrom } from '@/stores/session-store';
import { countOf } from '@domain/rules/words';

const DELETE_TIMEOUT_MS = 300_000;

export function DeleteStudioScreen() {
  const { studio, me } = useStudio();
  const [name, setName] = useState('');
  const deleting = useTask(async () => {
    await departFrom(me.id, studio.id, () => call('deleteStudio', { name }, DELETE_TIMEOUT_MS));
    showToast(`${studio.name} was deleted`);
  });

  return (
    <Screen title="Delete studio" backTo="settings">
      <Notice
        message={`This deletes every record, conversation, file and invoice of ${studio.name} for all its members, and its ${countOf(studio.creditBalance, 'credit')}. It cannot be undone.`}
      />
      <RowGroup>
        <ExportStudioRow />
      </RowGroup>
      <TextField
        label="Studio name"
        hint={`Type “${studio.name}” to confirm.`}
        autoCapitalize="none"
        autoCorrect={false}
        value={name}
        onChangeText={setName}
      />
      <Button
        look="danger"
        label="Delete this studio"
        onPress={deleting.run}
        isBusy={deleting.isBusy}
        isDisabled={name.trim() !== studio.name}
      />
    </Screen>
  );
}
