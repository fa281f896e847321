import { SplitView } from '@/components/layout/split-view';
import { MyHoursScreen } from '@/screens/hours/MyHoursScreen';

export default function HoursLayout() {
  return <SplitView route="hours" list={<MyHoursScreen />} />;
}
