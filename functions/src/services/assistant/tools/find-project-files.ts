import { z } from 'zod';

import { LISTED_MAX_RECORDS } from '@domain/limits/assistant';
import { previewOf } from '@domain/rules/message-text';
import { countOf } from '@domain/rules/words';
import type { Project } from '@domain/schemas/projects';
import { lookUp } from '@server/services/assistant/records/look-up';
import { defineTool } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import {
  bullets,
  escapeMarkdown,
  linkTo,
  paragraphs,
} from '@server/services/assistant/wording/markdown';
import { sayDay } from '@server/services/assistant/wording/record-lines';
import { listRecords } from '@server/services/store/records';

async function sayDocuments(turn: Turn, project: Project) {
  const all = await turn.records.of('documents');
  const documents = all.filter(({ projectId }) => projectId === project.id);
  return paragraphs(
    `${linkTo(turn, 'projects', project)} has ${countOf(documents.length, 'document')}.`,
    bullets(documents, (document) => linkTo(turn, 'documents', document)),
  );
}

async function sayNotes(turn: Turn, project: Project) {
  const notes = await listRecords(turn, 'notes', (query) =>
    query.where('projectId', '==', project.id).orderBy('day', 'desc').limit(LISTED_MAX_RECORDS),
  );
  const name = linkTo(turn, 'projects', project);
  if (notes.length === 0) return `${name} has no site notes.`;

  return paragraphs(
    `These are the latest site notes on ${name}.`,
    bullets(notes, (note) => {
      const start = previewOf({ role: 'user', text: note.text, attachments: [] });
      return `${linkTo(turn, 'notes', note, sayDay(note.day, turn.today))}: ${escapeMarkdown(start)}`;
    }),
  );
}

export const findProjectFiles = defineTool({
  description: "List a project's documents or its latest site notes.",
  access: 'members',
  effect: 'reads',
  input: z.object({ project: z.string(), what: z.enum(['documents', 'notes']) }),
  async run(turn, input) {
    const project = await lookUp(turn, 'projects', input.project);
    const say = input.what === 'notes' ? sayNotes : sayDocuments;
    return { text: await say(turn, project), focus: [{ type: 'projects', id: project.id }] };
  },
});
