import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const DealScreen = deferredScreen('DealScreen');

export default function DealRoute() {
  return <DealScreen id={useRouteId()} />;
}
