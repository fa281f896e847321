import { useRouteId } from '@/hooks/use-route-id';
import { ProjectFormScreen } from '@/screens/projects/ProjectFormScreen';

export default function EditProjectRoute() {
  return <ProjectFormScreen id={useRouteId()} />;
}
