import type { ReactElement, ReactNode } from 'react';

import { RecordList } from '@/components/layout/record-list';
import { usePagedRecords } from '@/hooks/use-paged-records';
import type { PageQuery } from '@/services/copy/watch-page';
import type { RecordOf } from '@domain/collections';

type Ledger = 'invoices' | 'payments' | 'timeEntries';

type PagedListProps<N extends Ledger> = {
  collection: N;
  query: PageQuery;
  renderRow: (record: RecordOf<N>) => ReactElement;
  header?: ReactElement;
  empty: ReactNode;
};

export function PagedList<N extends Ledger>({ collection, query, ...list }: PagedListProps<N>) {
  const { records, load, loadMore } = usePagedRecords(collection, query);
  return <RecordList records={records} load={load} onEndReached={loadMore} {...list} />;
}
