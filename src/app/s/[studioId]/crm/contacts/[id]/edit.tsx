import { useRouteId } from '@/hooks/use-route-id';
import { ContactFormScreen } from '@/screens/crm/ContactFormScreen';

export default function EditContactRoute() {
  return <ContactFormScreen id={useRouteId()} />;
}
