import { CreateStudioScreen } from '@/screens/auth/CreateStudioScreen';
import { SessionGuard } from '@/screens/guards/SessionGuard';

export default function CreateStudioRoute() {
  return (
    <SessionGuard>
      <CreateStudioScreen />
    </SessionGuard>
  );
}
