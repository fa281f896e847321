import { SplitIndex } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const AcademyScreen = deferredScreen('AcademyScreen');

export default function AcademyRoute() {
  return (
    <SplitIndex
      list={<AcademyScreen />}
      icon="school-outline"
      hint="Choose a course to see its lessons."
    />
  );
}
