import { useEffect, useState } from 'react';

import { useLiveValue } from '@/hooks/use-live-value';
import { useStudio } from '@/hooks/use-studio';
import { type PageQuery, watchPage } from '@/services/copy/watch-page';
import { rememberListed } from '@/stores/listed-records';
import type { CollectionName, RecordOf } from '@domain/collections';

const DEFAULT_PAGE_SIZE = 30;
const NO_RECORDS: never[] = [];

/** The newest records of a collection that grows without bound, live. The first page works offline. */
export function usePagedRecords<N extends CollectionName>(
  name: N,
  query: PageQuery = {},
  pageSize = DEFAULT_PAGE_SIZE,
) {
  const { studio } = useStudio();
  const key = `${name}/${pageSize}/${JSON.stringify(query)}`;
  const [grown, setGrown] = useState({ key, size: pageSize });
  const size = grown.key === key ? grown.size : pageSize;

  const { value, load } = useLiveValue<{ records: RecordOf<N>[]; fullAt: number | null }>(
    key,
    size,
    ({ show, keep, onError }) =>
      watchPage(studio.id, name, query, size, {
        onValue(records, isFull, isConfirmed) {
          show({ records, fullAt: isFull ? size : null });
          const hasMore = isFull || records.length > pageSize;
          if (isConfirmed)
            keep({ records: records.slice(0, pageSize), fullAt: hasMore ? pageSize : null });
        },
        onError,
      }),
  );

  const records = value?.records ?? NO_RECORDS;
  useEffect(() => rememberListed(key, name, records), [key, name, records]);

  // Doubling keeps every loaded record live, while the reads stay in step with what is shown.
  function loadMore() {
    if (value?.fullAt === size) setGrown({ key, size: size * 2 });
  }

  return { records, load, hasMore: Boolean(value?.fullAt), loadMore };
}
