import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ActionScreen = deferredScreen('ActionScreen');

export default function ActionRoute() {
  return <ActionScreen id={useRouteId()} />;
}
