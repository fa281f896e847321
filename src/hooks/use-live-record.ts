import { useLiveValue } from '@/hooks/use-live-value';
import { useStudio } from '@/hooks/use-studio';
import { watchDocument } from '@/services/copy/watch-document';
import { findListed } from '@/stores/listed-records';
import { type CollectionName, collectionPath, type RecordOf, specOf } from '@domain/collections';

/** One record of a paged collection, live. Once loaded, `record` is null if it is not there. */
export function useLiveRecord<N extends CollectionName>(name: N, id: string) {
  const { studio } = useStudio();

  const { value, load } = useLiveValue<unknown>(`${name}/${id}`, 0, ({ show, keep, onError }) =>
    watchDocument(
      `${collectionPath(studio.id, name)}/${encodeURIComponent(id)}`,
      specOf(name).schema,
      {
        onValue(record) {
          show(record);
          keep(record);
        },
        onError,
      },
    ),
  );
  const record = load.isLoaded || load.error ? value : findListed(name, id);
  return {
    record: (record ?? null) as RecordOf<N> | null,
    load: { ...load, isLoaded: record !== undefined },
  };
}
