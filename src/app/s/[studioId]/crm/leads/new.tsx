import { LeadFormScreen } from '@/screens/crm/LeadFormScreen';

export default function NewLeadRoute() {
  return <LeadFormScreen />;
}
