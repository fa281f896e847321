import { SplitView } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const AcademyScreen = deferredScreen('AcademyScreen');

export default function AcademyLayout() {
  return <SplitView route="academy" list={<AcademyScreen />} />;
}
