import { z } from 'zod';

import { projectProgress } from '@domain/rules/progress';
import { PROJECT_STATUSES } from '@domain/schemas/projects';
import { idOf } from '@server/services/assistant/records/look-up';
import { selectProjects } from '@server/services/assistant/records/selections';
import { defineTool, topInput } from '@server/services/assistant/tools/tool';
import { listing, singledOut } from '@server/services/assistant/wording/listing';
import { eitherOf } from '@server/services/assistant/wording/markdown';
import {
  memberName,
  projectLine,
  sayStatus,
} from '@server/services/assistant/wording/record-lines';

export const findProjects = defineTool({
  description: 'Count or list projects with their progress.',
  access: 'members',
  effect: 'reads',
  input: z.object({
    show: z.enum(['list', 'count', 'most advanced', 'least advanced']).optional(),
    top: topInput,
    statuses: z.array(z.enum(PROJECT_STATUSES)).optional(),
    client: z.string().optional(),
    owner: z.string().optional(),
    above: z.number().optional().describe('percent complete'),
    below: z.number().optional(),
  }),
  async run(turn, { show, top, statuses = [], above, below, ...filter }) {
    const owner = await idOf(turn, 'members', filter.owner);
    const client = await idOf(turn, 'contacts', filter.client);
    const states = eitherOf(statuses.map(sayStatus));
    const followsNoun = /hold|done/.test(states);

    const list = {
      type: 'projects' as const,
      records: selectProjects(await turn.records.of('projects'), {
        statuses,
        owner,
        client,
        above,
        below,
      }),
      adjective: followsNoun ? undefined : states,
      qualifiers: [
        followsNoun && states,
        above !== undefined && `more than ${above}% complete`,
        below !== undefined && `less than ${below}% complete`,
        client && 'for that client',
        owner && `owned by ${memberName(turn, owner)}`,
      ],
      onlyCounts: show === 'count',
      lineOf: projectLine.bind(null, turn),
    };
    if (!show?.endsWith('advanced') || list.records.length === 0) return listing(turn, list);

    const sign = show === 'most advanced' ? -1 : 1;
    const ranked = list.records.toSorted(
      (a, b) => sign * (projectProgress(a.phases) - projectProgress(b.phases)),
    );
    return singledOut(list, show, ranked, top);
  },
});
