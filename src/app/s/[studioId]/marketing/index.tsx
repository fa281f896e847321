import { SplitIndex } from '@/components/layout/split-view';
import { MarketingScreen } from '@/screens/marketing/MarketingScreen';

export default function MarketingRoute() {
  return (
    <SplitIndex
      list={<MarketingScreen />}
      icon="megaphone-outline"
      hint="Choose a piece to see it here."
    />
  );
}
