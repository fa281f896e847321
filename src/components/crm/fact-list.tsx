import { GroupRow, RowGroup } from '@/components/ui/row-group';
import type { IconName } from '@/constants/icons';
import { useStudio } from '@/hooks/use-studio';
import { dayIn, formatDay } from '@domain/rules/dates';

type Fact = [icon: IconName, label: string, text: string | null];
type FactListProps = { facts: Fact[]; createdAt: number };

/** A record's fields, leaving out the empty ones, and the day it was added. */
export function FactList({ facts, createdAt }: FactListProps) {
  const { studio } = useStudio();
  const added: Fact = ['time-outline', 'Added', formatDay(dayIn(studio.timeZone, createdAt))];

  return (
    <RowGroup>
      {[...facts, added].map(([icon, label, text]) =>
        text ? <GroupRow key={label} icon={icon} label={label} title={text} /> : null,
      )}
    </RowGroup>
  );
}
