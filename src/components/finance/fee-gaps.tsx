import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import type { FeeReport } from '@domain/queries/fees';
import { formatDuration } from '@domain/rules/duration';
import { formatMoney } from '@domain/rules/money';
import { sumOf } from '@domain/rules/sum';

type FeeGapsProps = { report: FeeReport };

/** What is missing for the figures to be whole, each with the way to put it right. */
export function FeeGaps({ report: { projectId, fee, phases, unratedMinutes } }: FeeGapsProps) {
  const { studio } = useStudio();
  const go = useGo();
  const feeRoute = `management/fees/${projectId}/edit`;
  const shared = sumOf(phases, (phase) => phase.fee);

  const gaps = [
    fee.amount === 0 && {
      message: 'With a fee, each phase can be billed as it progresses.',
      label: 'Set the fee',
      route: feeRoute,
    },
    shared !== fee.amount && {
      message: `${formatMoney(fee.amount - shared, fee.currency)} of the fee belongs to no phase, so it cannot be billed by stage.`,
      label: 'Share out the fee',
      route: `projects/${projectId}/edit?part=phases`,
    },
    unratedMinutes > 0 && {
      message: `${formatDuration(unratedMinutes)} of logged time has no hourly rate in ${fee.currency}, so it cannot be valued or billed.`,
      label: 'Set a rate',
      route: fee.currency === studio.currency ? 'management/billing/rates' : feeRoute,
    },
  ];

  return gaps.map(
    (gap) =>
      gap && (
        <Notice key={gap.label} accent="gold" message={gap.message}>
          <Button look="outline" label={gap.label} onPress={() => go.to(gap.route)} />
        </Notice>
      ),
  );
}
