import { useRouteId } from '@/hooks/use-route-id';
import { InvoiceScreen } from '@/screens/finance/InvoiceScreen';

export default function InvoiceRoute() {
  return <InvoiceScreen id={useRouteId()} />;
}
