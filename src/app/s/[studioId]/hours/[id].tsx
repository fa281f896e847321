import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const TimeEntryScreen = deferredScreen('TimeEntryScreen');

export default function TimeEntryRoute() {
  return <TimeEntryScreen id={useRouteId()} />;
}
