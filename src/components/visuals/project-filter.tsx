import { useState } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/option-sheet';
import { Text } from '@/components/ui/text';
import { useRecordOptions } from '@/hooks/use-record-options';

const ALL_PROJECTS = { value: null, label: 'All projects' };

type ProjectFilterProps = { value: string | null; onChange: (projectId: string | null) => void };

export function ProjectFilter({ value, onChange }: ProjectFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const projects = useRecordOptions('projects');
  const { label } = projects.find((option) => option.value === value) ?? ALL_PROJECTS;
  const tone = value ? 'lavender' : 'soft';

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Filter by project: ${label}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 max-w-64 shrink flex-row items-center gap-1.5 active:opacity-60"
      >
        <Icon name="business-outline" tone={tone} size={18} />
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Icon name="chevron-down" tone={tone} size={16} />
      </Pressable>
      {isOpen && (
        <OptionSheet
          title="Project"
          options={[ALL_PROJECTS, ...projects]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
