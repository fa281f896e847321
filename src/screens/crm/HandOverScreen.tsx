import { useState } from 'react';
import { View } from 'react-native';

import { RecordList } from '@/components/layout/record-list';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Chip, Chips } from '@/components/ui/chips';
import { ChoiceRow } from '@/components/ui/choice-row';
import { EmptyState } from '@/components/ui/empty-state';
import { OptionSheet } from '@/components/ui/option-sheet';
import { RowGroup } from '@/components/ui/row-group';
import { SearchField } from '@/components/ui/search-field';
import { SelectField } from '@/components/ui/select-field';
import { HANDED_COLLECTIONS, useHandOver } from '@/hooks/crm/use-hand-over';
import { useRecordOptions } from '@/hooks/use-record-options';
import { useLoadState, useRecords } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { optionsOf } from '@/utils/options';
import { searchRecords } from '@domain/queries/search';
import { countOf } from '@domain/rules/words';

type HandOverScreenProps = { firstList?: string };

export function HandOverScreen({ firstList }: HandOverScreenProps) {
  const { me, isStudioOwner } = useStudio();
  const [fromId, setFromId] = useState(me.id);
  const [list, setList] = useState(
    HANDED_COLLECTIONS.find((name) => name === firstList) ?? 'leads',
  );
  const [search, setSearch] = useState('');
  const [isChoosingHeir, setIsChoosingHeir] = useState(false);
  const { ticked, count, tick, clear, handing } = useHandOver();
  const members = useRecordOptions('members');
  const load = useLoadState(list);

  const ownIds = new Set(
    useRecords(list).flatMap(({ id, ownerId }) => (ownerId === fromId ? id : [])),
  );
  const rows = searchRecords(useRecordOptions(list), search)
    .filter(({ value }) => ownIds.has(value))
    .map((option) => ({ ...option, id: option.value }));
  const areAllTicked = rows.length > 0 && rows.every(({ id }) => ticked[list]?.has(id));

  function chooseGiver(id: string) {
    setFromId(id);
    clear();
  }

  return (
    <Screen
      title="Hand over records"
      backTo="crm"
      scrolls={false}
      footer={
        <Button
          label={
            count > 0 ? `Hand over ${countOf(count, 'record')}` : 'Tick the records to hand over'
          }
          isDisabled={count === 0}
          isBusy={handing.isBusy}
          onPress={() => setIsChoosingHeir(true)}
        />
      }
    >
      <View className="gap-2 px-5 pb-1">
        {isStudioOwner && (
          <SelectField label="Records of" options={members} value={fromId} onChange={chooseGiver} />
        )}
        <Chips
          scrolls
          label="Kind of record"
          options={optionsOf(HANDED_COLLECTIONS)}
          value={list}
          onChange={setList}
        />
        <View className="flex-row gap-2">
          <View className="flex-1">
            <SearchField label="Search" value={search} onChange={setSearch} />
          </View>
          <Chip
            kind="checkbox"
            label={`All ${rows.length.toLocaleString('en')}`}
            isOn={areAllTicked}
            onPress={() =>
              tick(
                list,
                rows.map(({ id }) => id),
                !areAllTicked,
              )
            }
          />
        </View>
      </View>
      <RecordList
        records={rows}
        load={load}
        topKey={`${list} ${search}`}
        renderRow={({ id, label, caption }) => (
          <RowGroup>
            <ChoiceRow
              kind="checkbox"
              title={label}
              caption={caption}
              isOn={ticked[list]?.has(id) ?? false}
              onChange={(isOn) => tick(list, [id], isOn)}
            />
          </RowGroup>
        )}
        empty={
          <EmptyState icon="swap-horizontal-outline" message={`No ${list} to hand over here.`} />
        }
      />
      {isChoosingHeir && (
        <OptionSheet
          title="Hand over to"
          options={members.filter(({ value }) => value !== fromId)}
          onChange={handing.run}
          onClose={() => setIsChoosingHeir(false)}
        />
      )}
    </Screen>
  );
}
