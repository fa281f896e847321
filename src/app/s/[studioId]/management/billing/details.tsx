import { BillingDetailsScreen } from '@/screens/finance/BillingDetailsScreen';

export default function BillingDetailsRoute() {
  return <BillingDetailsScreen />;
}
