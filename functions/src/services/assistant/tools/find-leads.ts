import { z } from 'zod';

import { groupBy } from '@domain/rules/group-by';
import { countOf } from '@domain/rules/words';
import { type Lead, LEAD_STATUSES } from '@domain/schemas/crm';
import { idOf } from '@server/services/assistant/records/look-up';
import { selectLeads } from '@server/services/assistant/records/selections';
import { defineTool, periodInput, topInput } from '@server/services/assistant/tools/tool';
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
    show: z.enum(['list', 'count', 'share', 'newest', 'oldest']).optional(),
    top: topInput,
    splitBy: z.enum(['source', 'status', 'owner']).optional(),
    statuses: z.array(z.enum(LEAD_STATUSES)).optional(),
    source: z.string().optional(),
    owner: z.string().optional(),
    ...periodInput,
  }),
  async run(turn, { show, top, splitBy, ...filter }) {
    const owner = await idOf(turn, 'members', filter.owner);
    const all = await turn.records.of('leads');
    const leads = selectLeads(all, { ...filter, owner }, turn);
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
      onlyCounts: show === 'count' || show === 'share' || splitBy !== undefined,
      lineOf: leadLine.bind(null, turn),
    };

    if ((show === 'newest' || show === 'oldest') && leads.length > 0)
      return singledOut(list, show, show === 'newest' ? leads : leads.toReversed(), top);

    const result = listing(turn, list);
    if (show === 'share' && leads.length > 0 && !splitBy) {
      const { length } = selectLeads(all, { from: filter.from, to: filter.to }, turn);
      const share = `${Math.round((100 * leads.length) / length)}% of all ${countOf(length, 'lead')}`;
      return { ...result, text: `${result.text} That is ${share}${period && ' added then'}.` };
    }
    if (!splitBy) return result;

    const labelOf = (lead: Lead) =>
      splitBy === 'owner' ? memberName(turn, lead.ownerId) : escapeMarkdown(lead[splitBy]);
    const lines = bullets(
      groupBy(leads, (lead) => labelOf(lead).toLowerCase()).sort((a, b) => b.length - a.length),
      (group) => `${group.length} ${labelOf(group[0]) || 'unknown'}`,
    );
    return { ...result, text: paragraphs(result.text, lines) };
  },
});
