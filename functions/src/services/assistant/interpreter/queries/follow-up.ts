import { type Pattern, query } from '@server/services/assistant/interpreter/meaning';
import { kpiPeriod } from '@server/services/assistant/interpreter/queries/finance';
import { LISTS } from '@server/services/assistant/interpreter/queries/lists';
import { is, says } from '@server/services/assistant/interpreter/reading/term';
import { takePeriod } from '@server/services/assistant/interpreter/slots/filters';
import { RECORD_TYPES } from '@server/services/assistant/memory';
import type { ToolCall } from '@server/services/assistant/tools/all-tools';

/** "And last month?", "which of those are lost?", "list them": the last question, with what is new. */
export const followUp: Pattern = (clause, scene) => {
  const { lastQuery } = scene.memory;
  const [first] = clause.terms;
  const isOnlyPeriod = clause.has('when') && clause.leftovers().length === 1;
  const goesOn =
    is(first, 'and') ||
    says(first, 'what about', 'how about', 'only', 'just') ||
    clause.has('them', 'largest', 'smallest', 'oldest') ||
    (clause.has('count') && clause.has('it')) ||
    isOnlyPeriod;
  if (!lastQuery || !goesOn || clause.mood === 'order' || clause.has(...RECORD_TYPES))
    return undefined;

  const { tool, input } = lastQuery;
  const again = (news: object) => query({ tool, input: { ...input, ...news } } as ToolCall);
  const range = clause.find('when')?.when?.behind;
  if (range && (tool === 'showKpis' || tool === 'findHours')) {
    const period = takePeriod(clause, 'behind');
    return again(tool === 'showKpis' ? kpiPeriod(range) : { from: period.from, to: period.to });
  }

  const type = RECORD_TYPES.find((one) => tool.toLowerCase() === `find${one}`);
  if (!type) return undefined;
  const asksForList = clause.has('show') || clause.terms.some((term) => says(term, 'which', 'who'));
  const replacesDates = range || clause.has('overdue');
  // Every list of deals has its total, so asking for that changes no filter.
  clause.takeAll('total', 'value');
  const news = Object.entries(LISTS[type](clause, scene).input).filter(
    ([, given]) => given !== undefined,
  );
  clause.takeAll(
    'them',
    ...(clause.terms.some((term) => is(term, 'count')) ? (['it'] as const) : []),
  );
  if (!clause.leftovers().every((term) => is(term, 'wh', 'show', 'auxiliary', 'about')))
    return undefined;

  return again({
    ...(replacesDates && {
      from: undefined,
      to: undefined,
      ...(input.state === 'overdue' && { state: undefined }),
    }),
    ...(asksForList && { show: undefined }),
    ...Object.fromEntries(news),
  });
};
