import { searchRecords } from '@domain/queries/search';
import { sortedOnce } from '@domain/queries/sorted-once';
import type { ProjectDocument } from '@domain/schemas/projects';

const newestFirst = sortedOnce<ProjectDocument>((a, b) => b.createdAt - a.createdAt);

export function findDocuments(
  documents: readonly ProjectDocument[],
  { search = '', projectId }: { search?: string; projectId?: string },
) {
  return searchRecords(newestFirst(documents), search).filter(
    (document) => !projectId || document.projectId === projectId,
  );
}
