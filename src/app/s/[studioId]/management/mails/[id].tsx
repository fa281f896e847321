import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ActionScreen = deferredScreen('ActionScreen');

/** An invoice mail's approval card, inside Management so that Back leads to the invoice. */
export default function InvoiceMailCardRoute() {
  return <ActionScreen id={useRouteId()} />;
}
