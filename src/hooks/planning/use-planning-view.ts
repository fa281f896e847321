import { useGo } from '@/hooks/use-go';
import { useStudio } from '@/hooks/use-studio';
import { useViewState } from '@/hooks/use-view-state';
import type { DeadlineFilter } from '@domain/queries/deadlines';
import type { Day, DayRange } from '@domain/rules/dates';
import { periodOf } from '@domain/rules/periods';

type PlanningView = Pick<DeadlineFilter, 'ownerId' | 'projectId'> & {
  month?: DayRange;
  day?: Day | null;
};

const WHOLE_STUDIO: PlanningView = {};

/** What Planning shows. The calendar and the agenda share it, also from different panes. */
export function usePlanningView() {
  const { today } = useStudio();
  const [view, setView] = useViewState('planning', WHOLE_STUDIO);
  const go = useGo();

  return {
    month: view.month ?? periodOf('month', today),
    day: view.day ?? null,
    ownerId: view.ownerId,
    projectId: view.projectId,
    change: (fields: PlanningView) => setView({ ...view, ...fields }),
    /** Goes to Planning from elsewhere, with no earlier filter in the way. */
    open(fresh = WHOLE_STUDIO) {
      setView(fresh);
      go.to('planning');
    },
  };
}
