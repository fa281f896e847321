import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useDeleteRecord } from '@/hooks/records/use-delete-record';
import { useSaveRecord } from '@/hooks/records/use-save-record';
import { useGo } from '@/hooks/use-go';
import { useRecords } from '@/hooks/use-records';
import { useTask } from '@/hooks/use-task';
import { announceOutcome } from '@/stores/action-feedback';
import { runAction } from '@/stores/server-calls';
import { findDeadlines } from '@domain/queries/deadlines';
import { findDocuments } from '@domain/queries/documents';
import { describeProjectDeletion } from '@domain/rules/project-deletion';
import { sentenceCase } from '@domain/rules/words';
import type { Project } from '@domain/schemas/projects';

const ARCHIVE = { verb: 'archive', status: 'archived', message: 'Project archived' };
const RESTORE = { verb: 'restore', status: 'active', message: 'Project restored' };

type ProjectClosingProps = { project: Project };

/** Archive or restore, and delete. */
export function ProjectClosing({ project }: ProjectClosingProps) {
  const { id } = project;
  const go = useGo();
  const { needsApproval } = useSaveRecord('projects', project);
  const { verb, status, message } = project.status === 'archived' ? RESTORE : ARCHIVE;

  // An action even on one's own project, so that Undo brings back the status that it had.
  const archiving = useTask(async () =>
    announceOutcome(
      await runAction('record.update', { collection: 'projects', id, fields: { status } }),
      message,
    ),
  );
  const deleting = useDeleteRecord('projects', project, {
    consequence: describeProjectDeletion({
      documents: findDocuments(useRecords('documents'), { projectId: id }).length,
      deadlines: findDeadlines(useRecords('deadlines'), { projectId: id }).length,
    }),
    onDeleted: () => go.back('projects'),
  });

  return (
    <View className="flex-row gap-3">
      <Button
        look="outline"
        label={needsApproval ? `Ask to ${verb}` : `${sentenceCase(verb)} project`}
        onPress={archiving.run}
        isBusy={archiving.isBusy}
        className="flex-1"
      />
      <Button
        look="danger"
        label="Delete project"
        onPress={deleting.run}
        isBusy={deleting.isBusy}
        className="flex-1"
      />
    </View>
  );
}
