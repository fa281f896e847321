import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const InvoiceScreen = deferredScreen('InvoiceScreen');

export default function InvoiceRoute() {
  return <InvoiceScreen id={useRouteId()} />;
}
