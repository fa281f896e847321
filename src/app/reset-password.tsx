import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { GuestGuard } from '@/screens/guards/GuestGuard';

export default function ResetPasswordRoute() {
  return (
    <GuestGuard>
      <ResetPasswordScreen />
    </GuestGuard>
  );
}
