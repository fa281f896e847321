import { z } from 'zod';

import { idOf, lookUpAll } from '@server/services/assistant/records/look-up';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { defineTool, recordsInput } from '@server/services/assistant/tools/tool';
import { linkTo } from '@server/services/assistant/wording/markdown';
import { memberName } from '@server/services/assistant/wording/record-lines';

export const assignRecords = defineTool({
  description: 'Hand records over to a member of the studio.',
  access: 'members',
  effect: 'changes',
  input: z.object({ ...recordsInput, owner: z.string() }),
  async run(turn, { type, records, owner }) {
    const ownerId = (await idOf(turn, 'members', owner)) ?? '';
    const wishes = (await lookUpAll(turn, type, records)).map((record) => ({
      payload: { collection: type, id: record.id, ownerId },
      done: () => `${linkTo(turn, type, record)} now belongs to ${memberName(turn, ownerId)}.`,
    }));
    return requestActions(turn, 'record.assign', type, wishes);
  },
});
