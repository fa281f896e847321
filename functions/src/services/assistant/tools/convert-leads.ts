import { z } from 'zod';

import { toMinor } from '@domain/rules/money';
import { lookUpAll } from '@server/services/assistant/records/look-up';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { defineTool } from '@server/services/assistant/tools/tool';
import { linkTo } from '@server/services/assistant/wording/markdown';

export const convertLeads = defineTool({
  description: "Turn leads into a contact and a deal each. value is the deal's.",
  access: 'members',
  effect: 'changes',
  input: z.object({ records: z.array(z.string()), value: z.number().optional() }),
  async run(turn, { records, value = 0 }) {
    const wishes = (await lookUpAll(turn, 'leads', records)).map((lead) => ({
      payload: { id: lead.id, deal: { value: toMinor(value, turn.studio.currency) } },
      done: () => `I converted ${linkTo(turn, 'leads', lead)} into a contact and a deal.`,
    }));
    return requestActions(turn, 'lead.convert', 'leads', wishes);
  },
});
