import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { GuestGuard } from '@/screens/guards/GuestGuard';

export default function SignUpRoute() {
  return (
    <GuestGuard>
      <SignUpScreen />
    </GuestGuard>
  );
}
