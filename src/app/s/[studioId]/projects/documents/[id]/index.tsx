import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const DocumentScreen = deferredScreen('DocumentScreen');

export default function DocumentRoute() {
  return <DocumentScreen id={useRouteId()} />;
}
