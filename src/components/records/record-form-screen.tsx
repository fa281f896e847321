import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { RecordEditor } from '@/hooks/records/use-record-form';

type RecordFormScreenProps = { editor: RecordEditor; children: ReactNode };

export function RecordFormScreen({ editor, children }: RecordFormScreenProps) {
  const { noun, isNew, owner, needsApproval, mayTakeOver, saving, takingOver, cancel } = editor;

  return (
    <Screen
      title={`${isNew ? 'New' : 'Edit'} ${noun}`}
      footer={
        <>
          <View className="flex-row gap-3">
            <Button look="outline" label="Cancel" onPress={cancel} className="flex-1" />
            <Button
              label={needsApproval ? 'Suggest change' : 'Save'}
              onPress={saving.run}
              isBusy={saving.isBusy}
              isDisabled={takingOver.isBusy}
              className="flex-[2]"
            />
          </View>
          {mayTakeOver && (
            <Button
              look="text"
              label="Take over and save"
              onPress={takingOver.run}
              isBusy={takingOver.isBusy}
              isDisabled={saving.isBusy}
            />
          )}
        </>
      }
    >
      {needsApproval && (
        <Notice
          accent="lavender"
          message={`${owner?.name ?? 'A colleague'} owns this ${noun}, and approves your change with one tap.`}
        />
      )}
      {children}
    </Screen>
  );
}
