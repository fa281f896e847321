import { deferredScreen } from '@/screens/system/deferred-screen';

const PieceFormScreen = deferredScreen('PieceFormScreen');

export default function NewPieceRoute() {
  return <PieceFormScreen />;
}
