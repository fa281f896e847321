import { SplitView } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const MarketingScreen = deferredScreen('MarketingScreen');

export default function MarketingLayout() {
  return <SplitView route="marketing" list={<MarketingScreen />} />;
}
