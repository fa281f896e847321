import { useState } from 'react';

import { ChoiceRow } from '@/components/ui/choice-row';
import { RowGroup } from '@/components/ui/row-group';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Option } from '@/utils/options';
import { searchRecords } from '@domain/queries/search';

const SEARCH_FROM_COUNT = 9;
const MAX_SHOWN = 40;

type OptionSheetProps<Value> = {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
};

/** One choice among many, with a search once the list is long. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  const [search, setSearch] = useState('');
  const isLong = options.length >= SEARCH_FROM_COUNT;
  const matches = searchRecords(options, search);

  function choose(option: Option<Value>) {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet title={title} isTall={isLong} onClose={onClose}>
      {isLong && <SearchField label="Search" value={search} onChange={setSearch} />}
      {matches.length === 0 ? (
        <Text tone="soft">
          {search ? 'Nothing matches that search.' : 'There is nothing to choose yet.'}
        </Text>
      ) : (
        <RowGroup>
          {matches.slice(0, MAX_SHOWN).map((option) => (
            <ChoiceRow
              key={String(option.value)}
              kind="radio"
              title={option.label}
              caption={option.caption}
              isOn={option.value === value}
              onChange={() => choose(option)}
            />
          ))}
        </RowGroup>
      )}
      {matches.length > MAX_SHOWN && (
        <Text variant="caption">Search to find the other {matches.length - MAX_SHOWN}.</Text>
      )}
    </Sheet>
  );
}
