import { z } from 'zod';

import { parseOrRefuse } from '@domain/contracts/errors';
import { projectProgress } from '@domain/rules/progress';
import { phaseSchema } from '@domain/schemas/projects';
import { lookUp, lookUpPhase } from '@server/services/assistant/records/look-up';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { defineTool } from '@server/services/assistant/tools/tool';
import { escapeMarkdown, linkTo } from '@server/services/assistant/wording/markdown';

export const setPhase = defineTool({
  description: "Set how far along one of a project's phases is, from 0 to 100.",
  access: 'members',
  effect: 'changes',
  input: z.object({ project: z.string(), phase: z.string(), percent: z.number() }),
  async run(turn, input) {
    const percent = parseOrRefuse(phaseSchema.shape.percent, input.percent);
    const project = await lookUp(turn, 'projects', input.project);
    const { id, name } = lookUpPhase(project, input.phase);
    const phases = project.phases.map((phase) => (phase.id === id ? { ...phase, percent } : phase));

    return requestActions(turn, 'record.update', 'projects', [
      {
        payload: { collection: 'projects', id: project.id, fields: { phases } },
        key: `${project.id}/${id}`,
        done: () =>
          `I set ${escapeMarkdown(name)} to ${percent}%, so ${linkTo(turn, 'projects', project)} is ${projectProgress(phases)}% complete.`,
      },
    ]);
  },
});
