import { SplitView } from '@/components/layout/split-view';
import { AcademyScreen } from '@/screens/academy/AcademyScreen';

export default function AcademyLayout() {
  return <SplitView route="academy" list={<AcademyScreen />} />;
}
