import { CrmList } from '@/components/crm/crm-list';
import { LeadRow } from '@/components/crm/lead-row';
import { Chips } from '@/components/ui/chips';
import { useListFilter } from '@/hooks/crm/use-list-filter';
import { useRecords } from '@/hooks/use-records';
import { findLeads } from '@domain/queries/leads';
import { sentenceCase } from '@domain/rules/words';
import { LEAD_STATUSES, type LeadStatus } from '@domain/schemas/crm';

export function LeadList() {
  const filter = useListFilter<LeadStatus>('leads');
  const found = findLeads(useRecords('leads'), { search: filter.search, ownerId: filter.ownerId });
  const options = [undefined, ...LEAD_STATUSES].map((status) => ({
    value: status,
    label: `${sentenceCase(status ?? 'all')} ${findLeads(found, { status }).length.toLocaleString('en')}`,
  }));

  return (
    <CrmList
      list="leads"
      filter={filter}
      records={findLeads(found, { status: filter.status })}
      header={
        <Chips
          scrolls
          label="Show by status"
          options={options}
          value={filter.status}
          onChange={(status) => filter.change({ status })}
        />
      }
      renderRow={(lead, isSelected) => <LeadRow lead={lead} isSelected={isSelected} />}
    />
  );
}
