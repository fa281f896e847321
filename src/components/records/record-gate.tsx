import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/ui/empty-state';
import { Loaded } from '@/components/ui/loaded';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLiveRecord } from '@/hooks/use-live-record';
import { type LoadState, useLoadState, useRecord } from '@/hooks/use-records';
import { sectionOf } from '@/utils/section-of';
import {
  type CollectionName,
  type RecordOf,
  specOf,
  type WholeCollection,
} from '@domain/collections';
import { sentenceCase } from '@domain/rules/words';

type AbsentRecordProps = { collection: CollectionName; load: LoadState };

function AbsentRecord({ collection, load }: AbsentRecordProps) {
  const { noun } = specOf(collection);
  const reason = useIsOnline() ? 'deleted' : 'deleted, or added since you went offline';
  return (
    <Screen title={sentenceCase(noun)} backTo={sectionOf(collection)}>
      <Loaded load={load}>
        <EmptyState
          icon="help-circle-outline"
          message={`This ${noun} is not here. It may have been ${reason}.`}
        />
      </Loaded>
    </Screen>
  );
}

type RecordGateProps<N extends CollectionName> = {
  collection: N;
  id: string;
  children: (record: RecordOf<N>) => ReactNode;
};

/** Gives a screen its record from the device's copy, or shows why it is not there. */
export function RecordGate<N extends WholeCollection>({
  collection,
  id,
  children,
}: RecordGateProps<N>) {
  const record = useRecord(collection, id);
  const load = useLoadState(collection);
  return record ? children(record) : <AbsentRecord collection={collection} load={load} />;
}

/** The same for a record of a paged collection. */
export function LiveRecordGate<N extends CollectionName>({
  collection,
  id,
  children,
}: RecordGateProps<N>) {
  const { record, load } = useLiveRecord(collection, id);
  return record ? children(record) : <AbsentRecord collection={collection} load={load} />;
}
