import { OwnerGuard } from '@/screens/guards/OwnerGuard';
import { InviteScreen } from '@/screens/settings/InviteScreen';

export default function InviteRoute() {
  return (
    <OwnerGuard>
      <InviteScreen />
    </OwnerGuard>
  );
}
