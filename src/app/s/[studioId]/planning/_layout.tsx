import { SplitView } from '@/components/layout/split-view';
import { deferredScreen } from '@/screens/system/deferred-screen';

const AgendaScreen = deferredScreen('AgendaScreen');

export default function PlanningLayout() {
  return <SplitView route="planning" list={<AgendaScreen />} />;
}
