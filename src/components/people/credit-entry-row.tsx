import { GroupRow, RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useRecord } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { formatMoment } from '@domain/rules/dates';
import { joinFacts } from '@domain/rules/words';
import type { CreditEntry } from '@domain/schemas/credit-entry';

type CreditEntryRowProps = { entry: CreditEntry };

export function CreditEntryRow({
  entry: { delta, reason, userId, createdAt },
}: CreditEntryRowProps) {
  const { studio, today } = useStudio();
  const member = useRecord('members', userId);
  const isGain = delta > 0;

  return (
    <RowGroup>
      <GroupRow
        title={reason}
        caption={joinFacts(member?.name, formatMoment(studio.timeZone, createdAt, today))}
        trailing={
          <Text variant="title" tone={isGain ? 'teal' : 'ink'}>
            {`${isGain ? '+' : '−'}${Math.abs(delta).toLocaleString('en')}`}
          </Text>
        }
      />
    </RowGroup>
  );
}
