import { GuestGuard } from '@/screens/guards/GuestGuard';
import { deferredScreen } from '@/screens/system/deferred-screen';

const ResetPasswordScreen = deferredScreen('ResetPasswordScreen');

export default function ResetPasswordRoute() {
  return (
    <GuestGuard>
      <ResetPasswordScreen />
    </GuestGuard>
  );
}
