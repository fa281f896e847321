import { useRouteId } from '@/hooks/use-route-id';
import { EditDeadlineScreen } from '@/screens/planning/EditDeadlineScreen';

export default function EditDeadlineRoute() {
  return <EditDeadlineScreen id={useRouteId()} />;
}
