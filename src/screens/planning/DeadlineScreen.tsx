import { ProjectLinkRow } from '@/components/projects/project-link-row';
import { Ownership } from '@/components/records/ownership';
import { RecordGate } from '@/components/records/record-gate';
import { RecordScreen } from '@/components/records/record-screen';
import { Button } from '@/components/ui/button';
import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Tag } from '@/components/ui/tag';
import { useToggleDeadline } from '@/hooks/planning/use-toggle-deadline';
import { useStudio } from '@/hooks/use-studio';
import { deadlineAccent } from '@/utils/deadline-accent';
import { formatDayHeading } from '@domain/rules/calendar';
import { isOverdue } from '@domain/rules/dates';
import { deadlineNoun } from '@domain/rules/deadline-words';
import type { Deadline } from '@domain/schemas/projects';

type DeadlineDetailProps = { deadline: Deadline };

function DeadlineDetail({ deadline }: DeadlineDetailProps) {
  const { title, dueAt, done, projectId } = deadline;
  const { today } = useStudio();
  const toggling = useToggleDeadline(deadline);
  const openLabel = isOverdue(deadline, today) ? 'Overdue' : 'Open';

  return (
    <RecordScreen
      collection="deadlines"
      record={deadline}
      noun={deadlineNoun(deadline)}
      title={title}
      backTo="planning"
    >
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
    </RecordScreen>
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
