import { formatTotals, totalByCurrency } from '@domain/rules/money';
import { countOf } from '@domain/rules/words';
import { type Deal, type Lead, LEAD_STATUSES } from '@domain/schemas/crm';

const MAX_NAMED_LINKS = 5;

/** A lead becomes converted through Convert, which also makes its contact and deal. */
export function choosableStatuses(lead?: Lead) {
  const wasConverted = lead?.status === 'converted' || Boolean(lead?.dealId);
  return LEAD_STATUSES.filter((status) => status !== 'converted' || wasConverted);
}

/** "£12,000 + €500.50". Whole amounts drop their zeros, to fit a row or a tile. */
export function formatDealTotal(
  deals: readonly Pick<Deal, 'value' | 'currency'>[],
  studioCurrency: string,
) {
  const totals = totalByCurrency(deals, ({ value }) => value);
  return formatTotals(totals, studioCurrency).replace(/\.0+\b/g, '');
}

/** What a delete would unlink, from each noun's names. Undefined where nothing is linked. */
export function describeUnlinking(namesByNoun: Record<string, string[]>) {
  const lines = Object.entries(namesByNoun)
    .filter(([, names]) => names.length > 0)
    .map(([noun, names]) => {
      const more = names.length > MAX_NAMED_LINKS ? ' and others' : '';
      return `• ${countOf(names.length, noun)}: ${names.slice(0, MAX_NAMED_LINKS).join(', ')}${more}`;
    });
  return lines.length > 0 ? ['These are kept, but unlinked:', ...lines].join('\n') : undefined;
}
