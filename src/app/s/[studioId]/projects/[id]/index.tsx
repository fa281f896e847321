import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ProjectScreen = deferredScreen('ProjectScreen');

export default function ProjectRoute() {
  return <ProjectScreen id={useRouteId()} />;
}
