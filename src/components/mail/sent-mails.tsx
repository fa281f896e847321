import { ActionRow } from '@/components/actions/action-row';
import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { Section } from '@/components/ui/section';
import { useNow } from '@/hooks/use-now';
import { usePagedRecords } from '@/hooks/use-paged-records';
import { useStudio } from '@/hooks/use-studio';

const PAGE_SIZE = 5;

type SentMailsProps = { recordId: string };

/** The mails about a record that the user had a part in. With none, it takes no room. */
export function SentMails({ recordId }: SentMailsProps) {
  const { me } = useStudio();
  const nowMs = useNow();
  const { records, load, hasMore, loadMore } = usePagedRecords(
    'actions',
    {
      where: [
        ['readerIds', 'array-contains', me.id],
        ['targetId', '==', recordId],
        ['external', '==', true],
        ['state', '==', 'executed'],
      ],
    },
    PAGE_SIZE,
  );
  if (records.length === 0 && !load.error) return null;

  return (
    <Section title="Emails">
      <Loaded load={load}>
        {records.map((action) => (
          <ActionRow key={action.id} action={action} title={action.mail?.subject} nowMs={nowMs} />
        ))}
        {hasMore && <Button look="text" label="Show earlier emails" onPress={loadMore} />}
      </Loaded>
    </Section>
  );
}
