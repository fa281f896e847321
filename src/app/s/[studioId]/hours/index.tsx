import { SplitIndex } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const MyHoursScreen = deferredScreen('MyHoursScreen');

export default function HoursRoute() {
  return (
    <SplitIndex
      list={<MyHoursScreen />}
      icon="time-outline"
      hint="Log time, or choose an entry to change it."
    />
  );
}
