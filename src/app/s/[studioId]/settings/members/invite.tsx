import { OwnerGuard } from '@/screens/guards/OwnerGuard';
import { deferredScreen } from '@/screens/system/deferred-screen';

const InviteScreen = deferredScreen('InviteScreen');

export default function InviteRoute() {
  return (
    <OwnerGuard>
      <InviteScreen />
    </OwnerGuard>
  );
}
