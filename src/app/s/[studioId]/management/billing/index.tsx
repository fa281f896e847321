import { BillingScreen } from '@/screens/finance/BillingScreen';

export default function BillingRoute() {
  return <BillingScreen />;
}
