import { useRouteId } from '@/hooks/use-route-id';
import { ActionScreen } from '@/screens/actions/ActionScreen';

export default function ActionRoute() {
  return <ActionScreen id={useRouteId()} />;
}
