import { deferredScreen } from '@/screens/system/deferred-screen';

const BillingScreen = deferredScreen('BillingScreen');

export default function BillingRoute() {
  return <BillingScreen />;
}
