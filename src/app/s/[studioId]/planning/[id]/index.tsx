import { useRouteId } from '@/hooks/use-route-id';
import { DeadlineScreen } from '@/screens/planning/DeadlineScreen';

export default function DeadlineRoute() {
  return <DeadlineScreen id={useRouteId()} />;
}
