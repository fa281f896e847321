import { useSaveRecord } from '@/hooks/records/use-save-record';
import { useStudio } from '@/hooks/use-studio';
import { useTask } from '@/hooks/use-task';
import { showErrorToast, showToast } from '@/services/feedback/toast';
import { requireOnline } from '@/stores/connection-store';
import { askToConfirm } from '@/stores/dialog-store';
import type { Deadline } from '@domain/schemas/projects';

/** Completes or reopens a deadline. A stray tap on a colleague's should not notify them, so that asks first. */
export function useToggleDeadline(deadline: Deadline) {
  const isMine = useStudio().me.id === deadline.ownerId;
  const { save, owner, needsApproval } = useSaveRecord('deadlines', deadline);
  const { title, done } = deadline;

  return useTask(async () => {
    requireOnline();
    if (needsApproval) {
      const isConfirmed = await askToConfirm({
        title: `${done ? 'Reopen' : 'Complete'} ${title}?`,
        message: `It is assigned to ${owner?.name ?? 'a colleague'}, who approves this with one tap.`,
        confirmLabel: 'Suggest change',
      });
      if (!isConfirmed) return;
    }

    await save({ done: !done });
    if (isMine) {
      showToast(done ? 'Reopened' : 'Marked as done', {
        label: 'Undo',
        onPress: () => void save({ done }).catch(showErrorToast),
      });
    }
  });
}
