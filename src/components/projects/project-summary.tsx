import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { PROJECT_ACCENTS } from '@/constants/projects';
import { currentPhase, projectProgress } from '@domain/rules/progress';
import { sentenceCase } from '@domain/rules/words';
import type { Project } from '@domain/schemas/projects';

type ProjectSummaryProps = { project: Project };

export function ProjectSummary({ project: { phases, status } }: ProjectSummaryProps) {
  const phase = currentPhase(phases);

  return (
    <Card className="flex-row items-center">
      <ProgressRing label="Project progress" percent={projectProgress(phases)} />
      <View className="flex-1 items-start gap-1 pl-1">
        <Tag label={sentenceCase(status)} accent={PROJECT_ACCENTS[status]} />
        <Text variant="headline" className="max-w-full">
          {phase?.name ?? (phases.length > 0 ? 'All phases complete' : 'No phases yet')}
        </Text>
        {phase && (
          <Text variant="caption">
            Phase {phases.indexOf(phase) + 1} of {phases.length}
          </Text>
        )}
      </View>
    </Card>
  );
}
