import { useRouteId } from '@/hooks/use-route-id';
import { DealScreen } from '@/screens/crm/DealScreen';

export default function DealRoute() {
  return <DealScreen id={useRouteId()} />;
}
