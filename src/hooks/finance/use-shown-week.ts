import { useStudio } from '@/hooks/use-studio';
import { useViewState } from '@/hooks/use-view-state';
import { weekOf } from '@domain/rules/dates';

/** The week that My hours shows. */
export function useShownWeek() {
  const [day, showWeekOf] = useViewState('hours/week', useStudio().today);
  return { week: weekOf(day), showWeekOf };
}
