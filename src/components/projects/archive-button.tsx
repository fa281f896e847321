import { Button } from '@/components/ui/button';
import { useSaveRecord } from '@/hooks/records/use-save-record';
import { useTask } from '@/hooks/use-task';
import { announceOutcome } from '@/stores/action-feedback';
import { runAction } from '@/stores/server-calls';
import { sentenceCase } from '@domain/rules/words';
import type { Project } from '@domain/schemas/projects';

const ARCHIVE = { verb: 'archive', status: 'archived', message: 'Project archived' };
const RESTORE = { verb: 'restore', status: 'active', message: 'Project restored' };

type ArchiveButtonProps = { project: Project };

export function ArchiveButton({ project }: ArchiveButtonProps) {
  const { id } = project;
  const { needsApproval } = useSaveRecord('projects', project);
  const { verb, status, message } = project.status === 'archived' ? RESTORE : ARCHIVE;

  // An action even on one's own project, so that Undo brings back the status that it had.
  const archiving = useTask(async () =>
    announceOutcome(
      await runAction('record.update', { collection: 'projects', id, fields: { status } }),
      message,
    ),
  );

  return (
    <Button
      look="outline"
      label={needsApproval ? `Ask to ${verb}` : `${sentenceCase(verb)} project`}
      onPress={archiving.run}
      isBusy={archiving.isBusy}
      className="-mb-2"
    />
  );
}
