import { z } from 'zod';

import { lookUp } from '@server/services/assistant/records/look-up';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { defineTool } from '@server/services/assistant/tools/tool';
import { linkTo, paragraphs } from '@server/services/assistant/wording/markdown';

export const addNote = defineTool({
  description: 'Add a site note to a project, or a line to the notes of a lead or contact.',
  access: 'members',
  effect: 'changes',
  input: z.object({
    type: z.enum(['projects', 'leads', 'contacts']),
    record: z.string(),
    text: z.string(),
  }),
  async run(turn, { type, text, ...input }) {
    const record = await lookUp(turn, type, input.record);
    const { id } = record;
    const done = () => `I added the note to ${linkTo(turn, type, record)}.`;

    if ('notes' in record) {
      const fields = { notes: paragraphs(record.notes, text) };
      return requestActions(turn, 'record.update', type, [
        { payload: { collection: type, id, fields }, done },
      ]);
    }
    const fields = { projectId: id, day: turn.today, text };
    const result = await requestActions(turn, 'record.create', 'notes', [
      { payload: { collection: 'notes', fields }, done },
    ]);
    return { ...result, focus: [{ type, id }] };
  },
});
