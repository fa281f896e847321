import { SplitView } from '@/components/layout/split-view';
import { MarketingScreen } from '@/screens/marketing/MarketingScreen';

export default function MarketingLayout() {
  return <SplitView route="marketing" list={<MarketingScreen />} />;
}
