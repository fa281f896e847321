import { useStudio } from '@/hooks/use-studio';
import { useViewState } from '@/hooks/use-view-state';
import type { PeriodChoice } from '@domain/contracts/finance';
import { formatPeriod, periodOf } from '@domain/rules/periods';

/** The period that all of Management looks at. */
export function usePeriod() {
  const { today } = useStudio();
  const [{ unit, day }, choose] = useViewState<PeriodChoice>('management/period', {
    unit: 'month',
    day: today,
  });
  return { unit, day, range: periodOf(unit, day), label: formatPeriod(unit, day), choose };
}
