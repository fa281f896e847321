import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ProjectFormScreen = deferredScreen('ProjectFormScreen');

export default function EditProjectRoute() {
  return <ProjectFormScreen id={useRouteId()} />;
}
