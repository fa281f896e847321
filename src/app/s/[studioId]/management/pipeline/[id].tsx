import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';
import { DEAL_STAGES } from '@domain/schemas/crm';

const ManagementStartScreen = deferredScreen('ManagementStartScreen');
const PipelineScreen = deferredScreen('PipelineScreen');

export default function PipelineRoute() {
  const id = useRouteId();
  const stage = DEAL_STAGES.find((known) => known === id);
  return stage ? <PipelineScreen stage={stage} /> : <ManagementStartScreen />;
}
