import { deferredScreen } from '@/screens/system/deferred-screen';

const BillingDetailsScreen = deferredScreen('BillingDetailsScreen');

export default function BillingDetailsRoute() {
  return <BillingDetailsScreen />;
}
