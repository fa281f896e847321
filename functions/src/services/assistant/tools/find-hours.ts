import type { Query } from 'firebase-admin/firestore';
import { z } from 'zod';

import { formatDuration } from '@domain/rules/duration';
import { idOf, lookUp } from '@server/services/assistant/records/look-up';
import { openFinance } from '@server/services/assistant/tools/open-finance';
import { defineTool, periodInput } from '@server/services/assistant/tools/tool';
import { linkTo } from '@server/services/assistant/wording/markdown';
import { memberName, sayPeriod } from '@server/services/assistant/wording/record-lines';
import { sumMinutes } from '@server/services/finance/sum-minutes';
import { collectionRef } from '@server/services/store/records';

export const findHours = defineTool({
  description: "Total the hours logged. owner 'me' is the user; others' hours are finance.",
  access: 'members',
  effect: 'reads',
  input: z.object({ owner: z.string().optional(), project: z.string().optional(), ...periodInput }),
  async run(turn, { from, to, ...input }) {
    const { me, studio, today } = turn;
    const ownerId = await idOf(turn, 'members', input.owner);
    if (ownerId !== me.id) await openFinance(turn);
    const project = input.project ? await lookUp(turn, 'projects', input.project) : undefined;

    let entries: Query = collectionRef(studio.id, 'timeEntries');
    if (ownerId) entries = entries.where('ownerId', '==', ownerId);
    if (project) entries = entries.where('projectId', '==', project.id);
    if (from) entries = entries.where('day', '>=', from);
    if (to) entries = entries.where('day', '<=', to);

    const others = ownerId ? memberName(turn, ownerId) : 'the studio';
    const parts = [
      `In all, ${ownerId === me.id ? 'you have' : `${others} has`}`,
      `logged ${formatDuration(await sumMinutes(entries))} hours`,
      project && `on ${linkTo(turn, 'projects', project)}`,
      sayPeriod({ from, to }, today),
    ];
    return { text: `${parts.filter(Boolean).join(' ')}.` };
  },
});
