import { useRouteId } from '@/hooks/use-route-id';
import { LeadFormScreen } from '@/screens/crm/LeadFormScreen';

export default function EditLeadRoute() {
  return <LeadFormScreen id={useRouteId()} />;
}
