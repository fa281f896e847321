import { useRouteId } from '@/hooks/use-route-id';
import { PieceFormScreen } from '@/screens/marketing/PieceFormScreen';

export default function EditPieceRoute() {
  return <PieceFormScreen id={useRouteId()} />;
}
