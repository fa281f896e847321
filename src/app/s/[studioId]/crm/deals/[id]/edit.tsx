import { useRouteId } from '@/hooks/use-route-id';
import { DealFormScreen } from '@/screens/crm/DealFormScreen';

export default function EditDealRoute() {
  return <DealFormScreen id={useRouteId()} />;
}
