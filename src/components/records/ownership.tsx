import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import type { OwnedRecord } from '@/hooks/records/use-save-record';
import { useRecordOptions } from '@/hooks/use-record-options';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { announceOutcome } from '@/stores/action-feedback';
import { runAction } from '@/stores/server-calls';
import type { EditableCollection } from '@domain/collections';

type OwnershipProps = {
  collection: EditableCollection;
  record: OwnedRecord;
  label?: string;
  buttonLabel?: string;
};

/** Whose record it is. Its owner, or a studio owner, can hand it over from here. */
export function Ownership({
  collection,
  record,
  label = 'Owner',
  buttonLabel = 'Hand over',
}: OwnershipProps) {
  const { me, isStudioOwner } = useStudio();
  const ownerName = useRecord('members', record.ownerId)?.name ?? 'A former member';
  const colleagues = useRecordOptions('members').filter(({ value }) => value !== record.ownerId);
  const [isChoosing, setIsChoosing] = useState(false);
  const isMine = record.ownerId === me.id;

  const handing = useTask(async (ownerId: string) => {
    announceOutcome(
      await runAction('record.assign', { collection, id: record.id, ownerId }),
      'Handed over',
    );
  });

  return (
    <>
      <RowGroup>
        <GroupRow
          icon="person-circle-outline"
          label={label}
          title={isMine ? `${ownerName} (you)` : ownerName}
          trailing={
            (isMine || isStudioOwner) &&
            colleagues.length > 0 && (
              <Button
                look="text"
                label={buttonLabel}
                onPress={() => setIsChoosing(true)}
                isBusy={handing.isBusy}
                className="-my-1 -mr-3"
              />
            )
          }
        />
      </RowGroup>
      {isChoosing && (
        <OptionSheet
          title={`${buttonLabel} to`}
          options={colleagues}
          onChange={handing.run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
