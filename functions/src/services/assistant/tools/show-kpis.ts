import { z } from 'zod';

import { studioPath } from '@domain/contracts/paths';
import { formatDuration } from '@domain/rules/duration';
import { formatConversion, type Kpi } from '@domain/rules/kpis';
import { formatTotals } from '@domain/rules/money';
import { PERIOD_UNITS } from '@domain/rules/periods';
import { dayInput, defineTool } from '@server/services/assistant/tools/tool';
import { bullets, paragraphs } from '@server/services/assistant/wording/markdown';
import { loadKpis } from '@server/services/finance/kpis/load-kpis';

const FIGURES: Record<string, (kpi: Kpi, currency: string) => string> = {
  Revenue: (kpi, currency) => formatTotals(kpi.revenue, currency),
  Collected: (kpi, currency) => formatTotals(kpi.collected, currency),
  Leads: (kpi) => String(kpi.leads),
  Conversion: (kpi) => formatConversion(kpi.conversionPct),
  'Billable hours': (kpi) => formatDuration(kpi.billableMinutes),
};

export const showKpis = defineTool({
  description:
    'Revenue, money collected, leads, conversion and billable hours for the month, quarter or year that holds day.',
  access: 'finance',
  effect: 'reads',
  input: z.object({
    unit: z.enum(PERIOD_UNITS),
    day: dayInput.optional(),
    compare: z.boolean().optional().describe('with the period before'),
  }),
  async run(turn, { unit, day = turn.today, compare }) {
    const { id, currency } = turn.studio;
    const { current, previous } = await loadKpis(turn, { unit, day });

    const lines = bullets(Object.entries(FIGURES), ([label, format]) => {
      const before = compare ? `, against ${format(previous, currency)} in ${previous.period}` : '';
      return `${label}: ${format(current, currency)}${before}`;
    });
    const heading = `These are the [figures](${studioPath(id, 'management')}) for ${current.period}.`;
    return { text: paragraphs(heading, lines), focus: [] };
  },
});
