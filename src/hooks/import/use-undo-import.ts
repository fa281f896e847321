import { IMPORT_TIMEOUT_MS } from '@/constants/import';
import { useTask } from '@/hooks/use-task';
import { showToast } from '@/services/feedback/toast';
import { requireOnline } from '@/stores/connection-store';
import { askToConfirm } from '@/stores/dialog-store';
import { call } from '@/stores/server-calls';
import { countOf } from '@domain/rules/words';

function describeUndo([first, ...others]: string[]) {
  if (!first) return 'Import undone';
  const names = others.length > 0 ? `${first} and ${countOf(others.length, 'other')}` : first;
  return `Import undone, but for ${names}, changed or linked since`;
}

export function useUndoImport(onUndone?: () => void) {
  return useTask(async (importId: string) => {
    requireOnline();
    const isConfirmed = await askToConfirm({
      title: 'Undo this import?',
      message:
        'What it added is deleted, and what it filled in is emptied. Records that have been changed or linked since are kept.',
      confirmLabel: 'Undo it',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { kept } = await call('undoImport', { importId }, IMPORT_TIMEOUT_MS);
    showToast(describeUndo(kept));
    onUndone?.();
  });
}
