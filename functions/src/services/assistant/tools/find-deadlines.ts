import { z } from 'zod';

import { findOverdue } from '@domain/queries/deadlines';
import { countOf } from '@domain/rules/words';
import type { Deadline } from '@domain/schemas/projects';
import { idOf, lookUp } from '@server/services/assistant/records/look-up';
import { DEADLINE_STATES, selectDeadlines } from '@server/services/assistant/records/selections';
import { defineTool, periodInput, topInput } from '@server/services/assistant/tools/tool';
import { listing, singledOut } from '@server/services/assistant/wording/listing';
import { linkTo } from '@server/services/assistant/wording/markdown';
import {
  deadlineLine,
  memberName,
  sayPeriod,
} from '@server/services/assistant/wording/record-lines';

export const findDeadlines = defineTool({
  description: 'Count or list deadlines and tasks. from and to bound the due date.',
  access: 'members',
  effect: 'reads',
  input: z.object({
    show: z.enum(['list', 'count', 'next', 'last']).optional(),
    top: topInput,
    state: z.enum(DEADLINE_STATES).optional(),
    project: z.string().optional(),
    owner: z.string().optional(),
    ...periodInput,
  }),
  async run(turn, { show, top, state = 'open', ...filter }) {
    const [all, projects] = await Promise.all([
      turn.records.of('deadlines'),
      turn.records.of('projects'),
    ]);
    const owner = await idOf(turn, 'members', filter.owner);
    const project = filter.project ? await lookUp(turn, 'projects', filter.project) : undefined;
    const deadlines = selectDeadlines(all, { ...filter, state, owner, project: project?.id }, turn);

    const period = sayPeriod(filter, turn.today);
    const list = {
      type: 'deadlines' as const,
      records: deadlines,
      adjective: state === 'any' ? undefined : state.replace('done', 'completed'),
      qualifiers: [
        project && `on ${linkTo(turn, 'projects', project)}`,
        owner && `assigned to ${owner === turn.me.id ? 'you' : memberName(turn, owner)}`,
        period && `due ${period}`,
      ],
      onlyCounts: show === 'count',
      lineOf: (deadline: Deadline) => deadlineLine(turn, deadline, project ? [] : projects),
    };

    if (show !== 'next' && show !== 'last') return listing(turn, list);
    const ranked =
      show === 'next'
        ? deadlines.filter(({ dueAt }) => dueAt >= turn.today)
        : deadlines.toReversed();
    if (ranked.length === 0) return listing(turn, list);

    const result = singledOut(list, show, ranked, top);
    const lateCount = show === 'next' ? findOverdue(deadlines, turn.today).length : 0;
    if (lateCount === 0) return result;
    const text = `${result.text} You also have ${countOf(lateCount, 'overdue deadline')}.`;
    return { ...result, text, choices: ['What is overdue?'] };
  },
});
