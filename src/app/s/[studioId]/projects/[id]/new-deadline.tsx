import { useRouteId } from '@/hooks/use-route-id';
import { NewDeadlineScreen } from '@/screens/planning/NewDeadlineScreen';

export default function NewProjectDeadlineRoute() {
  return <NewDeadlineScreen projectId={useRouteId()} />;
}
