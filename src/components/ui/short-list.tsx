import { Fragment, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';

const MORE_COUNT = 20;

type ShortListProps<Item> = {
  records: readonly Item[];
  firstCount: number;
  renderRow: (record: Item) => ReactNode;
};

/** The first rows of a list inside a page, and more on request. */
export function ShortList<Item extends { id: string }>({
  records,
  firstCount,
  renderRow,
}: ShortListProps<Item>) {
  const [count, setCount] = useState(firstCount);
  const moreCount = Math.min(MORE_COUNT, records.length - count);

  return (
    <>
      {records.slice(0, count).map((record) => (
        <Fragment key={record.id}>{renderRow(record)}</Fragment>
      ))}
      {moreCount > 0 && (
        <Button
          look="text"
          label={`Show ${moreCount} more`}
          onPress={() => setCount(count + MORE_COUNT)}
        />
      )}
    </>
  );
}
