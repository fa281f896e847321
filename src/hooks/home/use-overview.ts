import { useApprovals } from '@/hooks/actions/use-approvals';
import { usePlanningView } from '@/hooks/planning/use-planning-view';
import { useGo } from '@/hooks/use-go';
import { useLoadState, useRecords } from '@/hooks/use-records';
import { useStudio } from '@/hooks/use-studio';
import { findOverdue, findUpcoming } from '@domain/queries/deadlines';
import { findLeads } from '@domain/queries/leads';
import { weekOf } from '@domain/rules/dates';

/** What Home counts and lists. All but the approvals come from the device's copy, and cost no read. */
export function useOverview() {
  const { studio, today } = useStudio();
  const deadlines = useRecords('deadlines');
  const deadlinesLoad = useLoadState('deadlines');
  const leads = useRecords('leads');
  const leadsLoad = useLoadState('leads');
  const pending = useApprovals();
  const planning = usePlanningView();
  const go = useGo();

  return {
    overdue: findOverdue(deadlines, today),
    upcoming: {
      records: findUpcoming(deadlines, today),
      load: deadlinesLoad,
      onSeeAll: planning.open,
    },
    approvals: { records: pending.mine, load: pending.load, onSeeAll: () => go.to('approvals') },
    newLeads: {
      records: findLeads(leads, { created: { ...weekOf(today), timeZone: studio.timeZone } }),
      load: leadsLoad,
      onSeeAll: () => go.to('crm/leads'),
    },
  };
}

export type Overview = ReturnType<typeof useOverview>;
