import { useRouteId } from '@/hooks/use-route-id';
import { ManagementStartScreen } from '@/screens/finance/ManagementStartScreen';
import { PipelineScreen } from '@/screens/kpis/PipelineScreen';
import { DEAL_STAGES } from '@domain/schemas/crm';

export default function PipelineRoute() {
  const id = useRouteId();
  const stage = DEAL_STAGES.find((known) => known === id);
  return stage ? <PipelineScreen stage={stage} /> : <ManagementStartScreen />;
}
