import type { ComponentProps } from 'react';

import { Screen } from '@/components/layout/screen';
import { WaitingChanges } from '@/components/records/waiting-changes';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useDeleteRecord } from '@/hooks/records/use-delete-record';
import type { OwnedRecord } from '@/hooks/records/use-save-record';
import { useGo } from '@/hooks/use-go';
import { type EditableCollection, specOf } from '@domain/collections';
import { recordRoute } from '@domain/contracts/paths';
import { sentenceCase } from '@domain/rules/words';

type RecordScreenProps = ComponentProps<typeof Screen> & {
  collection: EditableCollection;
  record: OwnedRecord;
  noun?: string;
  backTo: string;
  /** What else a delete touches. */
  consequence?: string;
  /** In place of going back. */
  onDeleted?: () => void;
};

/** A record's own screen: Edit in the header, waiting changes first and Delete last. */
export function RecordScreen({
  collection,
  record,
  noun,
  consequence,
  onDeleted,
  actions,
  children,
  ...screen
}: RecordScreenProps) {
  const go = useGo();
  const kind = noun ?? specOf(collection).noun;
  const deleting = useDeleteRecord(collection, record, {
    consequence,
    onDeleted: onDeleted ?? (() => go.back(screen.backTo)),
  });

  return (
    <Screen
      eyebrow={sentenceCase(kind)}
      {...screen}
      actions={
        <>
          {actions}
          <IconButton
            icon="create-outline"
            label="Edit"
            onPress={() => go.to(`${recordRoute(collection, record.id)}/edit`)}
          />
        </>
      }
    >
      <WaitingChanges recordId={record.id} />
      {children}
      <Button
        look="danger"
        label={`Delete ${kind}`}
        onPress={deleting.run}
        isBusy={deleting.isBusy}
      />
    </Screen>
  );
}
