import { countOf } from '@domain/rules/words';

type Contents = { documents: number; deadlines: number };

/** What a project's delete does to the rest, for its confirmation. */
export function describeProjectDeletion({ documents, deadlines }: Contents) {
  return [
    `Deleted with it: ${documents > 0 ? `${countOf(documents, 'document')}, ` : ''}its phases, and all its site notes and their photos.`,
    `Kept: ${deadlines > 0 ? `${countOf(deadlines, 'deadline')} (as ${deadlines === 1 ? 'a task' : 'tasks'} in Planning), ` : ''}the client, the deal and any visuals.`,
  ].join('\n\n');
}
