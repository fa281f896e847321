import type { ReactNode } from 'react';

import { FormScreen } from '@/components/layout/form-screen';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { RecordEditor } from '@/hooks/records/use-record-form';

type RecordFormScreenProps = { editor: RecordEditor; title?: string; children: ReactNode };

export function RecordFormScreen({ editor, title, children }: RecordFormScreenProps) {
  const { noun, isNew, owner, needsApproval, mayTakeOver, saving, takingOver } = editor;

  return (
    <FormScreen
      title={title ?? `${isNew ? 'New' : 'Edit'} ${noun}`}
      submitLabel={needsApproval ? 'Suggest change' : 'Save'}
      editor={editor}
      isDisabled={takingOver.isBusy}
      otherButton={
        mayTakeOver && (
          <Button
            look="text"
            label="Take over and save"
            onPress={takingOver.run}
            isBusy={takingOver.isBusy}
            isDisabled={saving.isBusy}
          />
        )
      }
    >
      {needsApproval && (
        <Notice
          accent="lavender"
          message={`${owner?.name ?? 'A colleague'} owns this ${noun}, and approves your change with one tap.`}
        />
      )}
      {children}
    </FormScreen>
  );
}
