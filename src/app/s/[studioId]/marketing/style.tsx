import { OwnerGuard } from '@/screens/guards/OwnerGuard';
import { deferredScreen } from '@/screens/system/deferred-screen';

const StyleProfileScreen = deferredScreen('StyleProfileScreen');

export default function StyleProfileRoute() {
  return (
    <OwnerGuard>
      <StyleProfileScreen />
    </OwnerGuard>
  );
}
