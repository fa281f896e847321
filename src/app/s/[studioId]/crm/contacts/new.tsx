import { deferredScreen } from '@/screens/system/deferred-screen';

const ContactFormScreen = deferredScreen('ContactFormScreen');

export default function NewContactRoute() {
  return <ContactFormScreen />;
}
