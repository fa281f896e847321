import { OwnerGuard } from '@/screens/guards/OwnerGuard';
import { DeleteStudioScreen } from '@/screens/settings/DeleteStudioScreen';

export default function DeleteStudioRoute() {
  return (
    <OwnerGuard>
      <DeleteStudioScreen />
    </OwnerGuard>
  );
}
