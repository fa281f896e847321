import { RowCard } from '@/components/ui/row-card';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { formatNearDay } from '@domain/rules/dates';
import { formatDuration } from '@domain/rules/duration';
import { joinFacts } from '@domain/rules/words';
import type { TimeEntry } from '@domain/schemas/time-entry';

const LOOKS = {
  invoiced: { eyebrow: 'Invoiced', icon: 'lock-closed-outline', accent: 'teal' },
  billable: { eyebrow: 'Billable', icon: 'time-outline', accent: 'lavender' },
  free: { eyebrow: 'Not billable', icon: 'time-outline', accent: 'soft' },
} as const;

type TimeEntryRowProps = { entry: TimeEntry; showsWhoAndWhen?: boolean; isSelected?: boolean };

export function TimeEntryRow({ entry, showsWhoAndWhen, isSelected }: TimeEntryRowProps) {
  const { today } = useStudio();
  const project = useRecord('projects', entry.projectId);
  const person = useRecord('members', entry.ownerId);
  const go = useGo();
  const phase = project?.phases.find(({ id }) => id === entry.phaseId);
  const unlocked = entry.billable ? LOOKS.billable : LOOKS.free;

  return (
    <RowCard
      {...(entry.invoiceId ? LOOKS.invoiced : unlocked)}
      title={project?.name ?? 'Project'}
      caption={
        showsWhoAndWhen
          ? joinFacts(person?.name, formatNearDay(entry.day, today), phase?.name)
          : joinFacts(phase?.name, entry.note)
      }
      trailing={<Text variant="title">{formatDuration(entry.minutes)}</Text>}
      isSelected={isSelected}
      onPress={() => go.toRecord('timeEntries', entry.id)}
    />
  );
}
