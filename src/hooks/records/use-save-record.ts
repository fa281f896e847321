import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { announceOutcome } from '@/stores/action-feedback';
import { updateOwnRecord } from '@/stores/record-writes';
import { runAction } from '@/stores/server-calls';
import type { EditableCollection, FieldsOf } from '@domain/collections';
import { droppedFiles } from '@domain/rules/files';

export type OwnedRecord = { id: string; ownerId: string };

/** Saves fields of any record: directly if it is one's own, and otherwise through its owner. */
export function useSaveRecord<N extends EditableCollection>(
  collection: N,
  record: OwnedRecord | undefined,
) {
  const { me, isStudioOwner } = useStudio();
  const owner = useRecord('members', record?.ownerId);
  const isMine = !record || record.ownerId === me.id;
  const needsApproval = !isMine && !owner?.acceptsEdits;

  async function save(fields: Partial<FieldsOf<N>>) {
    if (!record || Object.keys(fields).length === 0) return;
    // Taking a file off is an action, so that it can be undone and the file is cleared up later.
    const keepsFiles = droppedFiles(record, { ...record, ...fields }).length === 0;
    if (isMine && keepsFiles) return updateOwnRecord(collection, record.id, fields);
    announceOutcome(
      await runAction('record.update', { collection, id: record.id, fields }),
      'Saved',
    );
  }

  async function takeOver(fields: Partial<FieldsOf<N>>) {
    if (record)
      announceOutcome(
        await runAction('record.takeOver', { collection, id: record.id, fields }),
        'Taken over and saved',
      );
  }

  return { save, takeOver, owner, needsApproval, mayTakeOver: !isMine && isStudioOwner };
}
