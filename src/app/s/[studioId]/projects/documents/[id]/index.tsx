import { useRouteId } from '@/hooks/use-route-id';
import { DocumentScreen } from '@/screens/projects/DocumentScreen';

export default function DocumentRoute() {
  return <DocumentScreen id={useRouteId()} />;
}
