import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const MemberScreen = deferredScreen('MemberScreen');

export default function MemberRoute() {
  return <MemberScreen id={useRouteId()} />;
}
