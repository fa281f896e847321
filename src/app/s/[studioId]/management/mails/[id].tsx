import { useRouteId } from '@/hooks/use-route-id';
import { ActionScreen } from '@/screens/actions/ActionScreen';

/** An invoice mail's approval card, inside Management so that Back leads to the invoice. */
export default function InvoiceMailCardRoute() {
  return <ActionScreen id={useRouteId()} />;
}
