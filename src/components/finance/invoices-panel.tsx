import { View } from 'react-native';

import { InvoiceRow } from '@/components/finance/invoice-row';
import { OwedTiles } from '@/components/finance/owed-tiles';
import { PagedList } from '@/components/finance/paged-list';
import { Button } from '@/components/ui/button';
import { Chips } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { AsOf } from '@/components/ui/loaded';
import { useKpis } from '@/hooks/finance/use-kpis';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { useViewState } from '@/hooks/use-view-state';
import type { PageQuery } from '@/services/copy/watch-page';
import { unpaidQuery } from '@/services/finance/page-queries';
import { optionsOf } from '@/utils/options';
import type { Day } from '@domain/rules/dates';

const FILTER_NAMES = ['all', 'drafts', 'unpaid', 'overdue', 'settled'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, { query: (today: Day) => PageQuery; empty: string }> = {
  all: {
    query: () => ({}),
    empty: 'No invoices yet. Bill a stage, logged hours or lines of your own.',
  },
  drafts: { query: () => ({ where: [['status', '==', 'draft']] }), empty: 'There are no drafts.' },
  unpaid: {
    query: (today) => unpaidQuery({ fromDays: -Infinity, toDays: Infinity }, today),
    empty: 'Nobody owes you anything.',
  },
  overdue: {
    query: (today) => unpaidQuery({ fromDays: 1, toDays: Infinity }, today),
    empty: 'Nothing is overdue.',
  },
  settled: {
    query: () => ({ where: [['status', '==', 'paid']] }),
    empty: 'Paid and credited invoices will be listed here.',
  },
};

export function InvoicesPanel() {
  const { today } = useStudio();
  const go = useGo();
  const [filter, setFilter] = useViewState<FilterName>('management/invoices', 'all');
  const { report, load } = useKpis();
  const selectedId = useStudioRoute()[2];

  return (
    <>
      <View className="px-5 pb-2 pt-1">
        <Chips
          scrolls
          label="Show"
          options={optionsOf(FILTER_NAMES)}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PagedList
        collection="invoices"
        query={FILTERS[filter].query(today)}
        header={
          <View className="gap-2">
            <AsOf load={load} />
            <OwedTiles unpaid={report?.unpaid} chosen={filter} onChoose={setFilter} />
          </View>
        }
        renderRow={(invoice) => (
          <InvoiceRow invoice={invoice} isSelected={invoice.id === selectedId} />
        )}
        empty={
          <EmptyState icon="receipt-outline" message={FILTERS[filter].empty}>
            {filter === 'all' && (
              <Button
                icon="add"
                label="Add invoice"
                onPress={() => go.to('management/invoices/new')}
              />
            )}
          </EmptyState>
        }
      />
    </>
  );
}
