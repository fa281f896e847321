import { SplitView } from '@/components/layout/split-view';
import { AgendaScreen } from '@/screens/planning/AgendaScreen';

export default function PlanningLayout() {
  return <SplitView route="planning" list={<AgendaScreen />} />;
}
