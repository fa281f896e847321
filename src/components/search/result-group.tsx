import type { ReactNode } from 'react';

import { Section } from '@/components/ui/section';
import { ShortList } from '@/components/ui/short-list';
import { type CollectionName, specOf } from '@domain/collections';
import { countOf } from '@domain/rules/words';

const FIRST_COUNT = 3;

type ResultGroupProps<Item> = {
  collection: CollectionName;
  records: readonly Item[];
  renderRow: (record: Item) => ReactNode;
};

export function ResultGroup<Item extends { id: string }>({
  collection,
  records,
  renderRow,
}: ResultGroupProps<Item>) {
  if (records.length === 0) return null;
  return (
    <Section title={countOf(records.length, specOf(collection).noun)}>
      <ShortList records={records} firstCount={FIRST_COUNT} renderRow={renderRow} />
    </Section>
  );
}
