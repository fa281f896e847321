import { SplitView } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const MyHoursScreen = deferredScreen('MyHoursScreen');

export default function HoursLayout() {
  return <SplitView route="hours" list={<MyHoursScreen />} />;
}
