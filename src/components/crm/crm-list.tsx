import { type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { RecordList } from '@/components/layout/record-list';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chips';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { CRM_ICONS } from '@/constants/crm';
import type { ListFilter } from '@/hooks/crm/use-list-filter';
import { useWarmSearch } from '@/hooks/crm/use-warm-search';
import { useGo } from '@/hooks/use-go';
import { useLoadState, useRecords } from '@/hooks/use-records';
import { useStudioRoute } from '@/hooks/use-studio-route';
import { specOf } from '@domain/collections';
import type { CrmList as ListName } from '@domain/schemas/crm';

const EMPTY_MESSAGES: Record<ListName, string> = {
  leads: 'No leads yet. Add each enquiry here, and follow it through to a project.',
  contacts: 'No contacts yet. Add a client, or bring them all from a spreadsheet or your phone.',
  deals: 'No deals yet. Add a fee proposal, or convert a lead.',
};

type CrmListProps<Item> = {
  list: ListName;
  filter: ListFilter;
  /** Those that pass the filter. */
  records: readonly Item[];
  header?: ReactElement;
  renderRow: (record: Item, isSelected: boolean) => ReactElement;
};

/** What the three lists share: search, "Mine", and what to say when there is nothing to show. */
export function CrmList<Item extends { id: string }>({
  list,
  filter,
  records,
  header,
  renderRow,
}: CrmListProps<Item>) {
  const all = useRecords(list);
  const hasRecords = all.length > 0;
  const load = useLoadState(list);
  // The record is drawn first, and its row is marked just after.
  const opened = useDeferredValue(useStudioRoute().slice(1, 3).join('/'));
  const go = useGo();
  const { noun } = specOf(list);
  useWarmSearch(all);

  const empty = hasRecords ? (
    <EmptyState icon="search-outline" message={`No ${noun} matches.`}>
      <Button look="outline" label={`Show all ${list}`} onPress={filter.clear} />
    </EmptyState>
  ) : (
    <EmptyState icon={CRM_ICONS[list]} message={EMPTY_MESSAGES[list]}>
      <View className="gap-1">
        <Button icon="add" label={`Add ${noun}`} onPress={() => go.to(`crm/${list}/new`)} />
        <Button
          look="text"
          label={`Import ${list}`}
          onPress={() => go.to(`crm/import?list=${list}`)}
        />
      </View>
    </EmptyState>
  );

  return (
    <>
      {(hasRecords || !load.isLoaded) && (
        <View className="flex-row gap-2 px-5 pb-1">
          <View className="flex-1">
            <SearchField
              label={`Search ${list}`}
              value={filter.search}
              onChange={(search) => filter.change({ search })}
            />
          </View>
          <Chip
            kind="checkbox"
            label="Mine"
            isOn={filter.isMineOnly}
            onPress={() => filter.change({ isMineOnly: !filter.isMineOnly })}
          />
        </View>
      )}
      <RecordList
        records={records}
        load={load}
        topKey={filter.search}
        header={hasRecords ? header : undefined}
        renderRow={(record) => renderRow(record, opened === `${list}/${record.id}`)}
        empty={empty}
      />
    </>
  );
}
