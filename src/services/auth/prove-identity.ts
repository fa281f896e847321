import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';

import { requireCurrentUser } from '@/services/auth/current-user';
import type { Proof, SocialSignIn } from '@/services/auth/social-sign-in';
import { Refusal } from '@domain/contracts/errors';
import type { Credentials } from '@domain/schemas/credentials';

/** Signs the same user in again, for a step that needs a recent sign-in. Null where they back out. */
export async function proveIdentity(way: Credentials | SocialSignIn) {
  const proof: Proof | null =
    'password' in way
      ? { credential: EmailAuthProvider.credential(way.email, way.password) }
      : await way.getCredential();
  if (!proof) return null;

  const user = await requireCurrentUser();
  await reauthenticateWithCredential(user, proof.credential).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-mismatch') throw error;
    throw new Refusal('permission-denied', `That is another account. Choose ${user.email}.`);
  });
  return proof;
}
