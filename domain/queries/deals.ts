import { searchRecords } from '@domain/queries/search';
import { sortedOnce } from '@domain/queries/sorted-once';
import { type Contact, type Deal, DEAL_STAGES, type DealStage } from '@domain/schemas/crm';

type DealFilter = { search?: string; stage?: DealStage; ownerId?: string; contactId?: string };

const inPipelineOrder = sortedOnce<Deal>(
  (a, b) =>
    DEAL_STAGES.indexOf(a.stage) - DEAL_STAGES.indexOf(b.stage) || b.createdAt - a.createdAt,
);

export function isOpenDeal({ stage }: Pick<Deal, 'stage'>) {
  return stage === 'proposal' || stage === 'negotiation';
}

/** By stage, then newest first. Given the contacts, a search also finds a deal by its contact. */
export function findDeals(
  deals: readonly Deal[],
  { search = '', stage, ownerId, contactId }: DealFilter,
  contacts: readonly Contact[] = [],
) {
  const byTitle = new Set(searchRecords(deals, search));
  const contactIds = new Set(search ? searchRecords(contacts, search).map(({ id }) => id) : []);

  return inPipelineOrder(deals).filter(
    (deal) =>
      (byTitle.has(deal) || contactIds.has(deal.contactId ?? '')) &&
      (!stage || deal.stage === stage) &&
      (!ownerId || deal.ownerId === ownerId) &&
      (!contactId || deal.contactId === contactId),
  );
}
