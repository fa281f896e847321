import { DeleteAccountScreen } from '@/screens/auth/DeleteAccountScreen';
import { SignedInGuard } from '@/screens/guards/SignedInGuard';

export default function DeleteAccountRoute() {
  return <SignedInGuard>{(account) => <DeleteAccountScreen account={account} />}</SignedInGuard>;
}
