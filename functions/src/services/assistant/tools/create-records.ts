import { z } from 'zod';

import { specOf } from '@domain/collections';
import { RECORD_TYPES } from '@server/services/assistant/memory';
import { idOf } from '@server/services/assistant/records/look-up';
import { fieldsInput, toStoredFields } from '@server/services/assistant/tools/record-fields';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { defineTool } from '@server/services/assistant/tools/tool';
import { linkTo } from '@server/services/assistant/wording/markdown';
import { sayDay } from '@server/services/assistant/wording/record-lines';

export const createRecords = defineTool({
  description: 'Add records. Each needs a name, and a deadline also a date.',
  access: 'members',
  effect: 'changes',
  input: z.object({
    type: z.enum(RECORD_TYPES),
    records: z.array(fieldsInput),
    owner: z.string().optional(),
  }),
  async run(turn, { type, records, owner }) {
    const ownerId = await idOf(turn, 'members', owner);
    const wishes = records.map(async (given) => {
      const fields = await toStoredFields(turn, type, given);
      const dated = given.date ? ` for ${sayDay(given.date, turn.today)}` : '';
      return {
        payload: { collection: type, fields, ownerId },
        done: (id: string) =>
          `I added the ${specOf(type).noun} ${linkTo(turn, type, { ...fields, id })}${dated}.`,
      };
    });
    return requestActions(turn, 'record.create', type, await Promise.all(wishes));
  },
});
