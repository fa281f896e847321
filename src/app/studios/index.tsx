import { StudioPickerScreen } from '@/screens/auth/StudioPickerScreen';
import { SessionGuard } from '@/screens/guards/SessionGuard';

export default function StudiosRoute() {
  return (
    <SessionGuard>
      <StudioPickerScreen />
    </SessionGuard>
  );
}
