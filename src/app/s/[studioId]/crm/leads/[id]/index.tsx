import { useRouteId } from '@/hooks/use-route-id';
import { LeadScreen } from '@/screens/crm/LeadScreen';

export default function LeadRoute() {
  return <LeadScreen id={useRouteId()} />;
}
