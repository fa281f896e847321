import { z } from 'zod';

import { phaseUnderWay } from '@domain/queries/hours';
import { formatDuration } from '@domain/rules/duration';
import { lookUp, lookUpPhase } from '@server/services/assistant/records/look-up';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { dayInput, defineTool } from '@server/services/assistant/tools/tool';
import { linkTo } from '@server/services/assistant/wording/markdown';
import { sayDay } from '@server/services/assistant/wording/record-lines';

export const logTime = defineTool({
  description: 'Log time that the user worked on a project.',
  access: 'members',
  effect: 'changes',
  input: z.object({
    project: z.string(),
    minutes: z.number(),
    phase: z.string().optional(),
    day: dayInput.optional(),
    billable: z.boolean().optional(),
    note: z.string().optional(),
  }),
  async run(turn, { project: name, phase, day = turn.today, ...entry }) {
    const project = await lookUp(turn, 'projects', name);
    const phaseId = phase ? lookUpPhase(project, phase).id : phaseUnderWay(project);
    const time = formatDuration(entry.minutes);

    return requestActions(turn, 'time.log', 'timeEntries', [
      {
        payload: { ...entry, projectId: project.id, phaseId, day },
        done: (id) =>
          `I logged ${linkTo(turn, 'timeEntries', { id }, time)} on ${linkTo(turn, 'projects', project)} for ${sayDay(day, turn.today)}.`,
      },
    ]);
  },
});
