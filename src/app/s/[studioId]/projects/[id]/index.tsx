import { useRouteId } from '@/hooks/use-route-id';
import { ProjectScreen } from '@/screens/projects/ProjectScreen';

export default function ProjectRoute() {
  return <ProjectScreen id={useRouteId()} />;
}
