import { proveIdentity } from '@/services/auth/prove-identity';
import { revokeAppleCode } from '@/services/auth/revoke-apple-code';
import type { SocialSignIn } from '@/services/auth/social-sign-in';
import { showErrorToast, showToast } from '@/services/feedback/toast';
import { call } from '@/stores/server-calls';
import { signOut } from '@/stores/session-store';
import { Refusal } from '@domain/contracts/errors';
import type { Credentials } from '@domain/schemas/credentials';

const STILL_LINKED =
  'Your account was deleted, but Apple could not be told. Remove Lintel under Sign in with Apple in system settings.';

export async function deleteAccount(way: Credentials | SocialSignIn | undefined) {
  const proof = way && (await proveIdentity(way));
  if (proof === null) return;

  // Revoking needs the account, so it comes first. Its failure must not keep anyone from leaving.
  const [revoking] = await Promise.allSettled([
    proof?.appleCode && revokeAppleCode(proof.appleCode),
  ]);
  await call('deleteAccount', {});
  await signOut();

  if (revoking.status === 'fulfilled') return showToast('Your account was deleted');
  console.warn('Could not revoke the Apple token', revoking.reason);
  showErrorToast(new Refusal('unavailable', STILL_LINKED));
}
