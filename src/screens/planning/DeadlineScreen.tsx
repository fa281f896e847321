import { Screen } from '@/components/layout/screen';
import { ProjectLinkRow } from '@/components/projects/project-link-row';
import { Ownership } from '@/components/records/ownership';
import { RecordGate } from '@/components/records/record-gate';
import { WaitingChanges } from '@/components/records/waiting-changes';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Tag } from '@/components/ui/tag';
import { useToggleDeadline } from '@/hooks/planning/use-toggle-deadline';
import { useDeleteRecord } from '@/hooks/records/use-delete-record';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { deadlineAccent } from '@/utils/deadline-accent';
import { formatDayHeading } from '@domain/rules/calendar';
import { isOverdue } from '@domain/rules/dates';
import { deadlineNoun } from '@domain/rules/deadline-words';
import { sentenceCase } from '@domain/rules/words';
import type { Deadline } from '@domain/schemas/projects';

type DeadlineDetailProps = { deadline: Deadline };

function DeadlineDetail({ deadline }: DeadlineDetailProps) {
  const { id, title, dueAt, done, projectId } = deadline;
  const { today } = useStudio();
  const go = useGo();
  const noun = deadlineNoun(deadline);
  const toggling = useToggleDeadline(deadline);
  const deleting = useDeleteRecord('deadlines', deadline, { onDeleted: () => go.back('planning') });
  const openLabel = isOverdue(deadline, today) ? 'Overdue' : 'Open';

  return (
    <Screen
      eyebrow={sentenceCase(noun)}
      title={title}
      backTo="planning"
      actions={
        <IconButton
          icon="create-outline"
          label="Edit"
          onPress={() => go.to(`planning/${id}/edit`)}
        />
      }
    >
      <WaitingChanges recordId={id} />
      <RowGroup>
        <GroupRow
          icon="calendar-outline"
          label="Due"
          title={formatDayHeading(dueAt, today)}
          trailing={
            <Tag label={done ? 'Done' : openLabel} accent={deadlineAccent(deadline, today)} />
          }
        />
        <ProjectLinkRow projectId={projectId} />
      </RowGroup>
      <Ownership
        collection="deadlines"
        record={deadline}
        label="Assigned to"
        buttonLabel="Assign"
      />
      <Button
        look={done ? 'outline' : 'solid'}
        icon={done ? 'refresh-outline' : 'checkmark'}
        label={done ? 'Reopen' : 'Mark as done'}
        onPress={toggling.run}
        isBusy={toggling.isBusy}
      />
      <Button
        look="danger"
        label={`Delete ${noun}`}
        onPress={deleting.run}
        isBusy={deleting.isBusy}
      />
    </Screen>
  );
}

type DeadlineScreenProps = { id: string };

export function DeadlineScreen({ id }: DeadlineScreenProps) {
  return (
    <RecordGate collection="deadlines" id={id}>
      {(deadline) => <DeadlineDetail deadline={deadline} />}
    </RecordGate>
  );
}
