import { MENTION_KINDS } from '@/constants/assistant';
import { useStudio } from '@/hooks/use-studio';
import { useCopyStore } from '@/stores/copy-store';
import { titleOf } from '@domain/collections';
import { searchRecords } from '@domain/queries/search';
import { joinFacts } from '@domain/rules/words';
import type { Mention } from '@domain/schemas/conversations';

const SHOWN_PER_KIND = 5;
const TYPES = Object.keys(MENTION_KINDS) as Mention['type'][];

type Mentionable = { id: string; active?: boolean; company?: string; email?: string };

/** The first matches of each kind that can be mentioned, from the device's copy. */
export function useMentionMatches(search: string) {
  const { me } = useStudio();
  const collections = useCopyStore((state) => state.collections);

  return TYPES.map((type) => {
    const { collection, heading, icon } = MENTION_KINDS[type];
    const found = searchRecords<Mentionable>(collections[collection]?.records ?? [], search).filter(
      ({ id, active }) => type !== 'member' || (active && id !== me.id),
    );
    const matches = found.slice(0, SHOWN_PER_KIND).map((record) => ({
      mention: { type, id: record.id, label: titleOf(collection, record) },
      // Tells two people of one name apart.
      caption: joinFacts(record.company, record.email),
    }));
    return { heading, icon, matches, restCount: found.length - matches.length };
  }).filter(({ matches }) => matches.length > 0);
}
