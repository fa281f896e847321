import { deferredScreen } from '@/screens/system/deferred-screen';

const LeadFormScreen = deferredScreen('LeadFormScreen');

export default function NewLeadRoute() {
  return <LeadFormScreen />;
}
