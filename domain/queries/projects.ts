import { compareText, searchRecords } from '@domain/queries/search';
import { sortedOnce } from '@domain/queries/sorted-once';
import { type Project, PROJECT_STATUSES, type ProjectStatus } from '@domain/schemas/projects';

export type ProjectFilter = {
  search?: string;
  /** `current` is every status but archived. */
  status?: ProjectStatus | 'current';
  ownerId?: string;
  clientId?: string;
  dealId?: string;
};

const rankOf = (project: Project) => PROJECT_STATUSES.indexOf(project.status);
const inOrder = sortedOnce<Project>((a, b) => rankOf(a) - rankOf(b) || compareText(a.name, b.name));

function hasStatus(project: Project, status: ProjectFilter['status']) {
  return status === 'current'
    ? project.status !== 'archived'
    : !status || project.status === status;
}

/** Active first and archived last, each by name. */
export function findProjects(
  projects: readonly Project[],
  { search = '', status, ownerId, clientId, dealId }: ProjectFilter,
) {
  return searchRecords(inOrder(projects), search).filter(
    (project) =>
      hasStatus(project, status) &&
      (!ownerId || project.ownerId === ownerId) &&
      (!clientId || project.clientId === clientId) &&
      (!dealId || project.dealId === dealId),
  );
}
