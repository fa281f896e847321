import { z } from 'zod';

import { isOpenDeal } from '@domain/queries/deals';
import { groupBy } from '@domain/rules/group-by';
import { formatTotals, totalByCurrency } from '@domain/rules/money';
import { sumOf } from '@domain/rules/sum';
import { countOf, joinFacts, sentenceCase } from '@domain/rules/words';
import { type Deal, DEAL_STAGES } from '@domain/schemas/crm';
import { idOf, lookUpAll } from '@server/services/assistant/records/look-up';
import { selectDeals } from '@server/services/assistant/records/selections';
import { defineTool, periodInput, topInput } from '@server/services/assistant/tools/tool';
import type { Turn } from '@server/services/assistant/turn';
import { listing, singledOut } from '@server/services/assistant/wording/listing';
import { bullets, eitherOf, paragraphs } from '@server/services/assistant/wording/markdown';
import {
  dealLine,
  memberName,
  sayLimits,
  sayPeriod,
} from '@server/services/assistant/wording/record-lines';

function sayTotals({ studio }: Turn, deals: Pick<Deal, 'value' | 'currency'>[]) {
  return formatTotals(
    totalByCurrency(deals, ({ value }) => value),
    studio.currency,
  );
}

function sayAverage(turn: Turn, deals: Deal[]) {
  const means = groupBy(deals, ({ currency }) => currency).map((group) => ({
    currency: group[0].currency,
    value: Math.round(sumOf(group, ({ value }) => value) / group.length),
  }));
  return `The average is ${sayTotals(turn, means)}.`;
}

function sayStages(turn: Turn, deals: Deal[]) {
  return bullets(
    groupBy(deals, ({ stage }) => stage),
    (group) =>
      joinFacts(
        sentenceCase(group[0].stage),
        countOf(group.length, 'deal'),
        sayTotals(turn, group),
      ),
  );
}

export const findDeals = defineTool({
  description:
    'Count, list or total deals. The pipeline is the stages proposal and negotiation. from and to bound the expected close.',
  access: 'members',
  effect: 'reads',
  input: z.object({
    show: z.enum(['list', 'count', 'largest', 'smallest', 'average', 'stages']).optional(),
    top: topInput,
    stages: z.array(z.enum(DEAL_STAGES)).optional(),
    contact: z.string().optional(),
    owner: z.string().optional(),
    above: z.number().optional(),
    below: z.number().optional(),
    only: z.array(z.string()).optional(),
    except: z.array(z.string()).optional(),
    ...periodInput,
  }),
  async run(turn, { show = 'list', top, only, except = [], ...filter }) {
    const { stages = [] } = filter;
    const owner = await idOf(turn, 'members', filter.owner);
    const contact = await idOf(turn, 'contacts', filter.contact);
    const all = await (only?.length ? lookUpAll(turn, 'deals', only) : turn.records.of('deals'));
    const fitting = selectDeals(all, { ...filter, owner, contact });
    const excepted = new Set(await lookUpAll(turn, 'deals', except));
    const deals = fitting.filter((deal) => !excepted.has(deal));

    const period = sayPeriod(filter, turn.today);
    const isOpen = stages.some((stage) => isOpenDeal({ stage }));
    const list = {
      type: 'deals' as const,
      records: deals,
      adjective: isOpen ? undefined : eitherOf(stages),
      qualifiers: [
        isOpen && `in ${eitherOf(stages)}`,
        !!only?.length && 'by those names',
        contact && 'with that contact',
        owner && `owned by ${memberName(turn, owner)}`,
        sayLimits(filter, turn.studio.currency),
        period && `closing ${period}`,
        deals.length > 0 && `worth ${sayTotals(turn, deals)} in total`,
      ],
      onlyCounts: show !== 'list',
      lineOf: dealLine.bind(null, turn),
    };

    if ((show === 'largest' || show === 'smallest') && deals.length > 0) {
      const sign = show === 'largest' ? -1 : 1;
      // Amounts in different currencies cannot be compared.
      const groups = groupBy(
        deals.toSorted((a, b) => sign * (a.value - b.value)),
        (deal) => deal.currency,
      );
      const results = groups.map((group) =>
        singledOut(list, groups.length > 1 ? `${show} ${group[0].currency}` : show, group, top),
      );
      return {
        text: paragraphs(...results.map(({ text }) => text)),
        focus: results.flatMap(({ focus }) => focus ?? []),
      };
    }

    const result = listing(turn, list);
    const text = paragraphs(
      result.text,
      show === 'average' && deals.length > 0 && sayAverage(turn, deals),
      show === 'stages' && sayStages(turn, deals),
      except.length > 0 && `That leaves out ${countOf(fitting.length - deals.length, 'deal')}.`,
    );
    return { ...result, text };
  },
});
