import { SplitIndex } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const MarketingScreen = deferredScreen('MarketingScreen');

export default function MarketingRoute() {
  return (
    <SplitIndex
      list={<MarketingScreen />}
      icon="megaphone-outline"
      hint="Choose a piece to see it here."
    />
  );
}
