import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ContactFormScreen = deferredScreen('ContactFormScreen');

export default function EditContactRoute() {
  return <ContactFormScreen id={useRouteId()} />;
}
