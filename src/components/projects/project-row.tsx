import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { RowCard } from '@/components/ui/row-card';
import { Text } from '@/components/ui/text';
import { PROJECT_ACCENTS } from '@/constants/projects';
import { useGo } from '@/hooks/use-go';
import { useRecord, useRecords } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { nextDeadlineOf } from '@domain/queries/deadlines';
import { formatNearDay, isOverdue } from '@domain/rules/dates';
import { currentPhase, projectProgress } from '@domain/rules/progress';
import { firstName, joinFacts, sentenceCase } from '@domain/rules/words';
import type { Project } from '@domain/schemas/projects';

type ProjectRowProps = { project: Project; isSelected?: boolean };

export function ProjectRow({ project, isSelected }: ProjectRowProps) {
  const { today } = useStudio();
  const client = useRecord('contacts', project.clientId);
  const owner = useRecord('members', project.ownerId);
  const next = nextDeadlineOf(useRecords('deadlines'), project.id);
  const go = useGo();
  const percent = projectProgress(project.phases);
  const phase = project.status === 'active' ? currentPhase(project.phases) : undefined;
  const isLate = next && isOverdue(next, today);

  return (
    <RowCard
      icon="business-outline"
      accent={PROJECT_ACCENTS[project.status]}
      eyebrow={phase?.name ?? sentenceCase(project.status)}
      title={project.name}
      caption={joinFacts(client?.name, owner && firstName(owner.name))}
      isSelected={isSelected}
      onPress={() => go.toRecord('projects', project.id)}
    >
      <View className="my-1 flex-row items-center gap-2">
        <View className="flex-1">
          <ProgressBar label="Progress" percent={percent} />
        </View>
        <Text variant="tiny" tone="teal">
          {percent}%
        </Text>
      </View>
      {next && (
        <Text variant="caption" tone={isLate ? 'red' : 'soft'} numberOfLines={1}>
          {joinFacts(isLate ? 'Overdue' : formatNearDay(next.dueAt, today), next.title)}
        </Text>
      )}
    </RowCard>
  );
}
