import { deferredScreen } from '@/screens/system/deferred-screen';

const RatesScreen = deferredScreen('RatesScreen');

export default function RatesRoute() {
  return <RatesScreen />;
}
