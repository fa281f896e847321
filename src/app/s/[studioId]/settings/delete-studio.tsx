import { OwnerGuard } from '@/screens/guards/OwnerGuard';
import { deferredScreen } from '@/screens/system/deferred-screen';

const DeleteStudioScreen = deferredScreen('DeleteStudioScreen');

export default function DeleteStudioRoute() {
  return (
    <OwnerGuard>
      <DeleteStudioScreen />
    </OwnerGuard>
  );
}
