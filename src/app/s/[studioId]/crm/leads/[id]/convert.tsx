import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ConvertLeadScreen = deferredScreen('ConvertLeadScreen');

export default function ConvertLeadRoute() {
  return <ConvertLeadScreen id={useRouteId()} />;
}
