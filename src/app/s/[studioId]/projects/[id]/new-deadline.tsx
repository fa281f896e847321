import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const NewDeadlineScreen = deferredScreen('NewDeadlineScreen');

export default function NewProjectDeadlineRoute() {
  return <NewDeadlineScreen projectId={useRouteId()} />;
}
