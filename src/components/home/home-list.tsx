import { Fragment, type ReactNode } from 'react';

import { EmptyLine } from '@/components/ui/empty-line';
import { Loaded } from '@/components/ui/loaded';
import { Section } from '@/components/ui/section';
import type { IconName } from '@/constants/icons';
import type { LoadState } from '@/hooks/use-records';

type HomeListProps<Item> = {
  title: string;
  records: readonly Item[];
  load: LoadState;
  shownMax: number;
  renderRow: (record: Item, index: number) => ReactNode;
  onSeeAll: () => void;
  /** Without this, an empty list is left out. */
  empty?: { icon: IconName; message: string; label: string; onPress: () => void };
};

/** The first few records of a list, with a way to the rest. */
export function HomeList<Item extends { id: string }>({
  title,
  records,
  load,
  shownMax,
  renderRow,
  onSeeAll,
  empty,
}: HomeListProps<Item>) {
  if (records.length === 0) {
    return (
      empty && (
        <Section title={title} action={empty}>
          <Loaded load={load} skeletonRows={2}>
            <EmptyLine icon={empty.icon} message={empty.message} />
          </Loaded>
        </Section>
      )
    );
  }

  const seeAll = { label: `See all ${records.length}`, onPress: onSeeAll };
  return (
    <Section title={title} action={records.length > shownMax ? seeAll : undefined}>
      {records.slice(0, shownMax).map((record, index) => (
        <Fragment key={record.id}>{renderRow(record, index)}</Fragment>
      ))}
    </Section>
  );
}
