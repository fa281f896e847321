import { OwnerGuard } from '@/screens/guards/OwnerGuard';
import { StyleProfileScreen } from '@/screens/marketing/StyleProfileScreen';

export default function StyleProfileRoute() {
  return (
    <OwnerGuard>
      <StyleProfileScreen />
    </OwnerGuard>
  );
}
