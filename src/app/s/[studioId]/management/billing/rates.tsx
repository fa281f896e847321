import { RatesScreen } from '@/screens/finance/RatesScreen';

export default function RatesRoute() {
  return <RatesScreen />;
}
