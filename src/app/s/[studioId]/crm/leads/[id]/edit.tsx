import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const LeadFormScreen = deferredScreen('LeadFormScreen');

export default function EditLeadRoute() {
  return <LeadFormScreen id={useRouteId()} />;
}
