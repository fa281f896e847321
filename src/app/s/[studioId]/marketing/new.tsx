import { PieceFormScreen } from '@/screens/marketing/PieceFormScreen';

export default function NewPieceRoute() {
  return <PieceFormScreen />;
}
