import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const DeadlineScreen = deferredScreen('DeadlineScreen');

export default function DeadlineRoute() {
  return <DeadlineScreen id={useRouteId()} />;
}
