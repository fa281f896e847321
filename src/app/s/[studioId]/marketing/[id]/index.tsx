import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const PieceScreen = deferredScreen('PieceScreen');

export default function PieceRoute() {
  return <PieceScreen id={useRouteId()} />;
}
