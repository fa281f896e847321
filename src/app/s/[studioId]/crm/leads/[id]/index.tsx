import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const LeadScreen = deferredScreen('LeadScreen');

export default function LeadRoute() {
  return <LeadScreen id={useRouteId()} />;
}
