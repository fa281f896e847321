import { OwnerGuard } from '@/screens/guards/OwnerGuard';
import { deferredScreen } from '@/screens/system/deferred-screen';

const AutonomyScreen = deferredScreen('AutonomyScreen');

export default function AutonomyRoute() {
  return (
    <OwnerGuard>
      <AutonomyScreen />
    </OwnerGuard>
  );
}
