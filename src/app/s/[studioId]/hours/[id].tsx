import { useRouteId } from '@/hooks/use-route-id';
import { TimeEntryScreen } from '@/screens/hours/TimeEntryScreen';

export default function TimeEntryRoute() {
  return <TimeEntryScreen id={useRouteId()} />;
}
