import { z } from 'zod';

import { FEE_REPORTS_PER_CALL } from '@domain/limits/finance';
import type { FeeReport } from '@domain/queries/fees';
import { findProjects } from '@domain/queries/projects';
import { formatMoney } from '@domain/rules/money';
import { countOf, joinFacts } from '@domain/rules/words';
import { lookUpAll } from '@server/services/assistant/records/look-up';
import { defineTool } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import {
  bullets,
  escapeMarkdown,
  linkTo,
  paragraphs,
} from '@server/services/assistant/wording/markdown';
import { loadFeeReports } from '@server/services/finance/fees';

const isOver = (report: FeeReport) => [report, ...report.phases].some(({ overBy }) => overBy > 0);

function reportLine(turn: Turn, report: FeeReport) {
  const money = (minor: number) => formatMoney(minor, report.fee.currency);
  return joinFacts(
    linkTo(turn, 'fees', { id: report.projectId }, report.projectName),
    `fee ${money(report.fee.amount)}`,
    `billed ${money(report.billed)}`,
    `to bill ${money(report.toBill)}`,
    `hours worth ${money(report.spent)}`,
    report.overBy > 0 && `**over by ${money(report.overBy)}**`,
    ...report.phases.map(
      ({ name, overBy }) => overBy > 0 && `${escapeMarkdown(name)} over by ${money(overBy)}`,
    ),
  );
}

export const showFees = defineTool({
  description:
    "Fee, amount billed and value of hours, for one project or all active ones. onlyOver keeps those whose hours outrun the fee or a phase's share.",
  access: 'finance',
  effect: 'reads',
  input: z.object({ project: z.string().optional(), onlyOver: z.boolean().optional() }),
  async run(turn, { project, onlyOver }) {
    const projects = project
      ? await lookUpAll(turn, 'projects', [project])
      : findProjects(await turn.records.of('projects'), { status: 'active' });

    const reports: FeeReport[] = [];
    for (let start = 0; start < projects.length; start += FEE_REPORTS_PER_CALL) {
      const projectIds = projects.slice(start, start + FEE_REPORTS_PER_CALL).map(({ id }) => id);
      reports.push(...(await loadFeeReports(turn, { projectIds })));
    }

    const over = reports.filter(isOver);
    const shown = onlyOver && !project ? over : reports;
    const noneOver = reports.some(({ fee }) => fee.amount > 0)
      ? 'No hours are over their fee.'
      : 'No fee has been set.';
    const verdict =
      over.length === 0
        ? noneOver
        : `Hours are over the fee, or a phase’s share of it, on ${countOf(over.length, 'project')}.`;
    return {
      text: paragraphs(
        verdict,
        bullets(shown, (report) => reportLine(turn, report)),
      ),
      focus:
        shown.length === 1
          ? shown.map(({ projectId }) => ({ type: 'projects', id: projectId }))
          : [],
    };
  },
});
