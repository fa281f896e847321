import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ContactScreen = deferredScreen('ContactScreen');

export default function ContactRoute() {
  return <ContactScreen id={useRouteId()} />;
}
