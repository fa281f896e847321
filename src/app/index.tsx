import { LandingScreen } from '@/screens/auth/LandingScreen';
import { SessionGuard } from '@/screens/guards/SessionGuard';

export default function LandingRoute() {
  return (
    <SessionGuard>
      <LandingScreen />
    </SessionGuard>
  );
}
