import { FiguresCard } from '@/components/home/figures-card';
import type { Overview } from '@/hooks/home/use-overview';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { UPCOMING_DAYS } from '@domain/queries/deadlines';
import { LOW_BALANCE_CREDITS } from '@domain/rules/credits';

function counted({ records, load, onSeeAll }: Overview['approvals' | 'upcoming' | 'newLeads']) {
  return { value: load.isLoaded ? records.length : undefined, open: onSeeAll };
}

type HomeFiguresProps = { overview: Overview };

export function HomeFigures({ overview: { approvals, upcoming, newLeads } }: HomeFiguresProps) {
  const { creditBalance } = useStudio().studio;
  const go = useGo();
  const isLow = creditBalance < LOW_BALANCE_CREDITS;

  return (
    <FiguresCard
      figures={[
        {
          label: 'Approvals',
          caption: 'waiting for you',
          icon: 'hand-left-outline',
          accent: 'gold',
          ...counted(approvals),
        },
        {
          label: 'Deadlines',
          caption: `in the next ${UPCOMING_DAYS} days`,
          icon: 'flag-outline',
          accent: 'teal',
          ...counted(upcoming),
        },
        {
          label: 'Leads',
          caption: 'new this week',
          icon: 'flash-outline',
          accent: 'sky',
          ...counted(newLeads),
        },
        {
          label: 'Credits',
          caption: isLow ? 'running low' : 'available',
          icon: 'diamond-outline',
          accent: isLow ? 'red' : 'lavender',
          value: creditBalance,
          open: () => go.to('settings/credits'),
        },
      ]}
    />
  );
}
