import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { PhaseSheet } from '@/components/projects/phase-sheet';
import { EmptyLine } from '@/components/ui/empty-line';
import { ProgressBar } from '@/components/ui/progress-bar';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import type { Project } from '@domain/schemas/projects';

type ProjectPhasesProps = { project: Project };

export function ProjectPhases({ project }: ProjectPhasesProps) {
  const [openId, setOpenId] = useState<string>();
  const openPhase = project.phases.find(({ id }) => id === openId);
  const go = useGo();

  return (
    <Section
      title="Phases"
      action={{
        label: 'Edit phases',
        onPress: () => go.to(`projects/${project.id}/edit?part=phases`),
      }}
    >
      {project.phases.length === 0 ? (
        <EmptyLine icon="layers-outline" message="Add phases to follow this project’s progress." />
      ) : (
        <RowGroup>
          {project.phases.map(({ id, name, percent, share }) => (
            <Pressable
              key={id}
              role="button"
              onPress={() => setOpenId(id)}
              className="gap-2 px-4 py-3 active:bg-well"
            >
              <View className="flex-row items-baseline gap-3">
                <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
                  <Text className="max-w-full">{name}</Text>
                  {share > 0 && <Text variant="caption">{share}% of fee</Text>}
                </View>
                <Text variant="label" tone={percent > 0 ? 'teal' : 'soft'}>
                  {percent}%
                </Text>
              </View>
              <View aria-hidden>
                <ProgressBar label={name} percent={percent} />
              </View>
            </Pressable>
          ))}
        </RowGroup>
      )}
      {openPhase && (
        <PhaseSheet project={project} phase={openPhase} onClose={() => setOpenId(undefined)} />
      )}
    </Section>
  );
}
