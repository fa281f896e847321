import { useRouteId } from '@/hooks/use-route-id';
import { PieceScreen } from '@/screens/marketing/PieceScreen';

export default function PieceRoute() {
  return <PieceScreen id={useRouteId()} />;
}
