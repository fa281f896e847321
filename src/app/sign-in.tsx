import { SignInScreen } from '@/screens/auth/SignInScreen';
import { GuestGuard } from '@/screens/guards/GuestGuard';

export default function SignInRoute() {
  return (
    <GuestGuard>
      <SignInScreen />
    </GuestGuard>
  );
}
