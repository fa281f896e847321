import { useRecords } from '@/hooks/use-records';
import type { Option } from '@/utils/options';
import { findProjects } from '@domain/queries/projects';

/** Projects as a picker's choices. An archived one is offered only where it is already chosen. */
export function useProjectOptions(chosenId?: string | null): Option<string>[] {
  return findProjects(useRecords('projects'), {})
    .filter(({ id, status }) => status !== 'archived' || id === chosenId)
    .map(({ id, name }) => ({ value: id, label: name }));
}
