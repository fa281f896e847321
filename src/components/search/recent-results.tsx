import {
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  useLayoutEffect,
  useState,
} from 'react';

import { ResultGroup } from '@/components/search/result-group';
import { RowCard } from '@/components/ui/row-card';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { useGo } from '@/hooks/use-go';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';
import { conversationsOf } from '@/services/assistant/conversations-query';
import type { PageQuery } from '@/services/copy/watch-page';
import { type CollectionName, specOf, titleOf } from '@domain/collections';
import { SEARCHED_RECENT_MAX } from '@domain/limits/projects';
import { searchRecords } from '@domain/queries/search';
import { formatMoment } from '@domain/rules/dates';
import { plural } from '@domain/rules/words';

type Source = {
  collection: CollectionName;
  icon: IconName;
  queryFor?: (userId: string) => PageQuery;
};

const SOURCES: Source[] = [
  { collection: 'notes', icon: 'camera-outline' },
  { collection: 'invoices', icon: 'receipt-outline' },
  { collection: 'assets', icon: 'images-outline' },
  { collection: 'marketingPieces', icon: 'megaphone-outline' },
  {
    collection: 'conversations',
    icon: 'sparkles-outline',
    queryFor: conversationsOf,
  },
];

type RecentGroupProps = Source & { search: string; tally: Dispatch<SetStateAction<number>> };

function RecentGroup({ collection, icon, queryFor, search, tally }: RecentGroupProps) {
  const { studio, me, today } = useStudio();
  const { records } = usePagedRecords(collection, queryFor?.(me.id), SEARCHED_RECENT_MAX);
  const go = useGo();
  const matches = searchRecords(records, search);
  const count = matches.length;

  useLayoutEffect(() => {
    tally((total) => total + count);
    return () => tally((total) => total - count);
  }, [tally, count]);

  return (
    <ResultGroup
      collection={collection}
      records={matches}
      renderRow={(record) => (
        <RowCard
          icon={icon}
          title={titleOf(collection, record)}
          caption={formatMoment(studio.timeZone, record.createdAt, today)}
          onPress={() => go.toRecord(collection, record.id)}
        />
      )}
    />
  );
}

type RecentResultsProps = {
  search: string;
  /** Shown where nothing here matches. */
  empty: ReactNode;
};

/** Matches in the collections that the device does not keep whole. */
export function RecentResults({ search, empty }: RecentResultsProps) {
  const { isStudioOwner } = useStudio();
  const [matchCount, setMatchCount] = useState(0);
  const sources = SOURCES.filter(
    ({ collection }) => isStudioOwner || specOf(collection).readers !== 'studioOwners',
  );
  const nouns = sources.map(({ collection }) => plural(specOf(collection).noun));

  return (
    <>
      {sources.map((source) => (
        <RecentGroup key={source.collection} {...source} search={search} tally={setMatchCount} />
      ))}
      {matchCount === 0 && empty}
      <Text variant="caption">
        Of {nouns.slice(0, -1).join(', ')} and {nouns.at(-1)}, only the newest {SEARCHED_RECENT_MAX}{' '}
        of each are searched.
      </Text>
    </>
  );
}
