import { z } from 'zod';

import { groupBy } from '@domain/rules/group-by';
import { LEAD_STATUSES } from '@domain/schemas/crm';
import { idOf } from '@server/services/assistant/records/look-up';
import { selectLeads } from '@server/services/assistant/records/selections';
import { defineTool, periodInput } from '@server/services/assistant/tools/tool';
import { listing, singledOut } from '@server/services/assistant/wording/listing';
import {
  bullets,
  eitherOf,
  escapeMarkdown,
  paragraphs,
} from '@server/services/assistant/wording/markdown';
import { leadLine, memberName, sayPeriod } from '@server/services/assistant/wording/record-lines';

export const findLeads = defineTool({
  description: 'Count or list leads. from and to bound the day they were added.',
  access: 'members',
  effect: 'reads',
  input: z.object({
    show: z.enum(['list', 'count', 'newest', 'oldest']).optional(),
    splitBy: z.enum(['source', 'status']).optional(),
    statuses: z.array(z.enum(LEAD_STATUSES)).optional(),
    source: z.string().optional(),
    owner: z.string().optional(),
    ...periodInput,
  }),
  async run(turn, { show, splitBy, ...filter }) {
    const owner = await idOf(turn, 'members', filter.owner);
    const leads = selectLeads(await turn.records.of('leads'), { ...filter, owner }, turn);
    const period = sayPeriod(filter, turn.today);
    const list = {
      type: 'leads' as const,
      records: leads,
      adjective: eitherOf(filter.statuses ?? []),
      qualifiers: [
        filter.source && `from ${escapeMarkdown(filter.source)}`,
        owner && `owned by ${memberName(turn, owner)}`,
        period && `added ${period}`,
      ],
      onlyCounts: show === 'count' || splitBy !== undefined,
      lineOf: leadLine.bind(null, turn),
    };

    const single = show === 'newest' ? leads[0] : show === 'oldest' && leads.at(-1);
    if (show && single) return singledOut(list, show, single);

    const result = listing(turn, list);
    if (!splitBy) return result;
    const lines = bullets(
      groupBy(leads, (lead) => lead[splitBy].toLowerCase()).sort((a, b) => b.length - a.length),
      (group) => `${group.length} ${escapeMarkdown(group[0][splitBy]) || 'unknown'}`,
    );
    return { ...result, text: paragraphs(result.text, lines) };
  },
});
