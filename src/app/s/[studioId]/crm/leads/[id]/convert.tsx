import { useRouteId } from '@/hooks/use-route-id';
import { ConvertLeadScreen } from '@/screens/crm/ConvertLeadScreen';

export default function ConvertLeadRoute() {
  return <ConvertLeadScreen id={useRouteId()} />;
}
