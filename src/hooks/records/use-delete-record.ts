import type { OwnedRecord } from '@/hooks/records/use-save-record';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { announceOutcome } from '@/stores/action-feedback';
import { requireOnline } from '@/stores/connection-store';
import { askToConfirm } from '@/stores/dialog-store';
import { runAction } from '@/stores/server-calls';
import { type EditableCollection, specOf, titleOf } from '@domain/collections';
import { sentenceCase } from '@domain/rules/words';

type DeleteOptions = {
  /** What else the delete touches, for the confirmation. */
  consequence?: string;
  onDeleted: () => void;
};

/** Deletes after a confirmation. On a colleague's record, it asks them to. */
export function useDeleteRecord(
  collection: EditableCollection,
  record: OwnedRecord,
  { consequence, onDeleted }: DeleteOptions,
) {
  const isMine = useStudio().me.id === record.ownerId;
  const owner = useRecord('members', record.ownerId);

  return useTask(async () => {
    requireOnline();
    const outlook = isMine
      ? 'You can undo this for 24 hours.'
      : `${owner?.name ?? 'Its owner'} will be asked to approve.`;
    const isConfirmed = await askToConfirm({
      title: `Delete ${titleOf(collection, record)}?`,
      message: [consequence, outlook].filter(Boolean).join('\n\n'),
      confirmLabel: isMine ? 'Delete' : 'Ask to delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const outcome = await runAction('record.delete', { collection, id: record.id });
    announceOutcome(outcome, `${sentenceCase(specOf(collection).noun)} deleted`);
    if (outcome.state === 'executed') onDeleted();
  });
}
