import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const DealFormScreen = deferredScreen('DealFormScreen');

export default function EditDealRoute() {
  return <DealFormScreen id={useRouteId()} />;
}
