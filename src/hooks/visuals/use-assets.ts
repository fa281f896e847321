import { usePagedRecords } from '@/hooks/use-paged-records';
import type { AssetKind } from '@domain/schemas/visuals';

type AssetFilter = { kind?: AssetKind | null; projectId: string | null };

/** The newest assets, live. A filter that is null lets all through. */
export function useAssets(filter: AssetFilter, pageSize?: number) {
  const set = Object.entries(filter).filter(([, value]) => value);
  return usePagedRecords(
    'assets',
    { where: set.map(([field, value]) => [field, '==', value]) },
    pageSize,
  );
}
