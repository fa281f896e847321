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

type RecentResultsProps = { search: string };

function RecentGroup({ collection, icon, queryFor, search }: Source & RecentResultsProps) {
  const { studio, me, today } = useStudio();
  const { records } = usePagedRecords(collection, queryFor?.(me.id), SEARCHED_RECENT_MAX);
  const go = useGo();

  return (
    <ResultGroup
      collection={collection}
      records={searchRecords(records, search)}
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

/** Matches in the collections that the device does not keep whole. */
export function RecentResults({ search }: RecentResultsProps) {
  const { isStudioOwner } = useStudio();
  const sources = SOURCES.filter(
    ({ collection }) => isStudioOwner || specOf(collection).readers !== 'studioOwners',
  );
  const nouns = sources.map(({ collection }) => plural(specOf(collection).noun));

  return (
    <>
      {sources.map((source) => (
        <RecentGroup key={source.collection} {...source} search={search} />
      ))}
      <Text variant="caption">
        Search also covers the newest {SEARCHED_RECENT_MAX} {nouns.slice(0, -1).join(', ')} and{' '}
        {nouns.at(-1)}.
      </Text>
    </>
  );
}
