import { CrmList } from '@/components/crm/crm-list';
import { DealRow } from '@/components/crm/deal-row';
import { StageTotals } from '@/components/crm/stage-totals';
import { useListFilter } from '@/hooks/crm/use-list-filter';
import { useRecords } from '@/hooks/use-records';
import { findDeals } from '@domain/queries/deals';
import type { DealStage } from '@domain/schemas/crm';

export function DealList() {
  const filter = useListFilter<DealStage>('deals');
  const { search, ownerId, status: stage } = filter;
  const found = findDeals(useRecords('deals'), { search, ownerId }, useRecords('contacts'));

  return (
    <CrmList
      list="deals"
      filter={filter}
      records={findDeals(found, { stage })}
      header={
        <StageTotals
          deals={found}
          chosen={stage}
          onChoose={(status) => filter.change({ status })}
        />
      }
      renderRow={(deal, isSelected) => <DealRow deal={deal} isSelected={isSelected} />}
    />
  );
}
