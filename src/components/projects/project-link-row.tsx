import { GroupRow } from '@/components/ui/row-group';
import { useGo } from '@/hooks/use-go';
import { useRecord } from '@/hooks/use-records';

type ProjectLinkRowProps = { projectId: string | null };

export function ProjectLinkRow({ projectId }: ProjectLinkRowProps) {
  const project = useRecord('projects', projectId);
  const go = useGo();

  return (
    <GroupRow
      icon="business-outline"
      label="Project"
      title={project?.name ?? 'No project'}
      onPress={project && (() => go.toRecord('projects', project.id))}
    />
  );
}
