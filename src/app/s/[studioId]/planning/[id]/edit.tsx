import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const EditDeadlineScreen = deferredScreen('EditDeadlineScreen');

export default function EditDeadlineRoute() {
  return <EditDeadlineScreen id={useRouteId()} />;
}
