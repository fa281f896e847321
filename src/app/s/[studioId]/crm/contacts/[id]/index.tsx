import { useRouteId } from '@/hooks/use-route-id';
import { ContactScreen } from '@/screens/crm/ContactScreen';

export default function ContactRoute() {
  return <ContactScreen id={useRouteId()} />;
}
