import { SignedInGuard } from '@/screens/guards/SignedInGuard';
import { deferredScreen } from '@/screens/system/deferred-screen';

const DeleteAccountScreen = deferredScreen('DeleteAccountScreen');

export default function DeleteAccountRoute() {
  return <SignedInGuard>{(account) => <DeleteAccountScreen account={account} />}</SignedInGuard>;
}
