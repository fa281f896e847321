import { useRecord } from '@/hooks/use-records';
import { firstName, joinFacts } from '@domain/rules/words';
import type { Deadline } from '@domain/schemas/projects';

/** "Mill Lane Barn · Priya". */
export function useDeadlineCaption(deadline: Deadline, hidesProject = false) {
  const project = useRecord('projects', deadline.projectId);
  const owner = useRecord('members', deadline.ownerId);
  return joinFacts(!hidesProject && (project?.name ?? 'Task'), owner && firstName(owner.name));
}
