import { z } from 'zod';

import { toMinor } from '@domain/rules/money';
import type { Phase, Project } from '@domain/schemas/projects';
import { lookUp, lookUpPhase } from '@server/services/assistant/records/look-up';
import { requestActions } from '@server/services/assistant/tools/request-actions';
import { defineTool } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import { linkTo } from '@server/services/assistant/wording/markdown';
import { loadBilling } from '@server/services/finance/billing';

async function lumpSum(turn: Turn, project: Project, phase: Phase | undefined, amount: number) {
  const { currency } = turn.studio;
  const line = {
    description: `${phase?.name ?? 'Design services'}, ${project.name}`,
    quantity: 1,
    unitPriceMinor: toMinor(amount, currency),
    taxPct: (await loadBilling(turn)).taxPct,
    phaseId: phase?.id,
  };
  return { from: 'lines' as const, projectId: project.id, currency, lines: [line] };
}

export const draftInvoice = defineTool({
  description:
    "Draft an invoice for an amount before tax, or else from a project's earned fee or unbilled hours.",
  access: 'finance',
  effect: 'changes',
  input: z.object({
    project: z.string(),
    phase: z.string().optional(),
    fromHours: z.boolean().optional(),
    amount: z.number().optional(),
  }),
  async run(turn, { fromHours, amount, ...input }) {
    const project = await lookUp(turn, 'projects', input.project);
    const phase = input.phase ? lookUpPhase(project, input.phase) : undefined;
    const payload =
      amount === undefined
        ? ({
            from: fromHours ? 'hours' : 'phase',
            projectId: project.id,
            phaseId: phase?.id,
          } as const)
        : await lumpSum(turn, project, phase, amount);

    const done = (id: string) =>
      `I drafted ${linkTo(turn, 'invoices', { id }, 'an invoice')} for ${linkTo(turn, 'projects', project)}. Open it to check and issue it.`;
    return requestActions(turn, 'invoice.draft', 'invoices', [{ payload, done }]);
  },
});
