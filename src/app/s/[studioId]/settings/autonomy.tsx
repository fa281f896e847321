import { OwnerGuard } from '@/screens/guards/OwnerGuard';
import { AutonomyScreen } from '@/screens/settings/AutonomyScreen';

export default function AutonomyRoute() {
  return (
    <OwnerGuard>
      <AutonomyScreen />
    </OwnerGuard>
  );
}
