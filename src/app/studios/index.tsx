import { SessionGuard } from '@/screens/guards/SessionGuard';
import { deferredScreen } from '@/screens/system/deferred-screen';

const StudioPickerScreen = deferredScreen('StudioPickerScreen');

export default function StudiosRoute() {
  return (
    <SessionGuard>
      <StudioPickerScreen />
    </SessionGuard>
  );
}
