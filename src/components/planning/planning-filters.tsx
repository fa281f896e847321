import { View } from 'react-native';

import { SelectField } from '@/components/ui/select-field';
import { usePlanningView } from '@/hooks/planning/use-planning-view';
import { useProjectOptions } from '@/hooks/projects/use-project-options';
import { useRecordOptions } from '@/hooks/use-record-options';

export function PlanningFilters() {
  const { ownerId, projectId, change } = usePlanningView();
  const people = [{ value: undefined, label: 'Everyone' }, ...useRecordOptions('members')];
  const projects = [
    { value: undefined, label: 'All projects' },
    { value: null, label: 'Tasks only' },
    ...useProjectOptions(projectId),
  ];

  return (
    <View className="flex-row gap-2">
      <SelectField
        label="Person"
        options={people}
        value={ownerId}
        onChange={(value) => change({ ownerId: value })}
        className="flex-1"
      />
      <SelectField
        label="Project"
        options={projects}
        value={projectId}
        onChange={(value) => change({ projectId: value })}
        className="flex-1"
      />
    </View>
  );
}
