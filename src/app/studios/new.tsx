import { SessionGuard } from '@/screens/guards/SessionGuard';
import { deferredScreen } from '@/screens/system/deferred-screen';

const CreateStudioScreen = deferredScreen('CreateStudioScreen');

export default function CreateStudioRoute() {
  return (
    <SessionGuard>
      <CreateStudioScreen />
    </SessionGuard>
  );
}
