import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { ListCell } from '@/components/layout/list-cell';
import { ScreenBody } from '@/components/layout/screen';
import { Loaded } from '@/components/ui/loaded';
import { GUTTER_PX, MIC_CLEARANCE_PX } from '@/constants/layout';
import type { LoadState } from '@/hooks/use-records';

const HALF_GAP_PX = 4;
const CONTENT_STYLE = {
  paddingHorizontal: GUTTER_PX - HALF_GAP_PX,
  paddingBottom: MIC_CLEARANCE_PX,
};
// FlashList would hold the old first row in place, and so hide a new record above it.
const SHOW_NEW_ROWS = { disabled: true };

type RecordListProps<Item> = {
  records: readonly Item[];
  load: LoadState;
  renderRow: (record: Item) => ReactElement;
  empty: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactElement;
  columns?: number;
  /** The list returns to its top when this changes: a search, say. */
  topKey?: string;
  onEndReached?: () => void;
};

/** A long list or gallery, with its loading, failed, offline and empty states. */
export function RecordList<Item extends { id: string }>({
  records,
  load,
  renderRow,
  empty,
  header,
  columns,
  topKey,
  onEndReached,
}: RecordListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [topKey]);

  // Sorting thousands of records and laying out their rows would make one long task.
  const isLoaded = useDeferredValue(load.isLoaded) && load.isLoaded;

  if (!isLoaded || records.length === 0) {
    return (
      <ScreenBody>
        {header}
        <Loaded load={{ ...load, isLoaded }}>{empty}</Loaded>
      </ScreenBody>
    );
  }
  return (
    <FlashList
      ref={list}
      data={records}
      numColumns={columns}
      CellRendererComponent={ListCell}
      keyExtractor={(record) => record.id}
      renderItem={({ item }) => <View className="p-1">{renderRow(item)}</View>}
      ListHeaderComponent={header && <View className="p-1 pb-3">{header}</View>}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
    />
  );
}
