import { SplitIndex } from '@/components/layout/split-view';
import { AcademyScreen } from '@/screens/academy/AcademyScreen';

export default function AcademyRoute() {
  return (
    <SplitIndex
      list={<AcademyScreen />}
      icon="school-outline"
      hint="Choose a course to see its lessons."
    />
  );
}
