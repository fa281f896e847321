import { GuestGuard } from '@/screens/guards/GuestGuard';
import { deferredScreen } from '@/screens/system/deferred-screen';

const SignUpScreen = deferredScreen('SignUpScreen');

export default function SignUpRoute() {
  return (
    <GuestGuard>
      <SignUpScreen />
    </GuestGuard>
  );
}
