import { ContactFormScreen } from '@/screens/crm/ContactFormScreen';

export default function NewContactRoute() {
  return <ContactFormScreen />;
}
