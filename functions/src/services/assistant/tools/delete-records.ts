import { z } from 'zod';

import { specOf, titleOf } from '@domain/collections';
import { lookUpAll } from '@server/services/assistant/records/look-up';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { defineTool, recordsInput } from '@server/services/assistant/tools/tool';
import { escapeMarkdown } from '@server/services/assistant/wording/markdown';

export const deleteRecords = defineTool({
  description: 'Delete records.',
  access: 'members',
  effect: 'changes',
  input: z.object(recordsInput),
  async run(turn, { type, records }) {
    const wishes = (await lookUpAll(turn, type, records)).map((record) => ({
      payload: { collection: type, id: record.id },
      done: () => `I deleted the ${specOf(type).noun} ${escapeMarkdown(titleOf(type, record))}.`,
    }));
    return requestActions(turn, 'record.delete', type, wishes);
  },
});
