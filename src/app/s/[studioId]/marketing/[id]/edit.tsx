import { useRouteId } from '@/hooks/use-route-id';
import { deferredScreen } from '@/screens/system/deferred-screen';

const PieceFormScreen = deferredScreen('PieceFormScreen');

export default function EditPieceRoute() {
  return <PieceFormScreen id={useRouteId()} />;
}
