import { useRouteId } from '@/hooks/use-route-id';
import { MemberScreen } from '@/screens/settings/MemberScreen';

export default function MemberRoute() {
  return <MemberScreen id={useRouteId()} />;
}
