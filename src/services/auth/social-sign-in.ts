import { type AuthCredential, signInWithCredential } from 'firebase/auth';

import { firebase } from '@/services/firebase/client';

export type SocialSignIn = {
  provider: 'google' | 'apple';
  /** Null where the user backs out. `name` is for a provider that leaves it out of its token. */
  getCredential(): Promise<{ credential: AuthCredential; name?: string } | null>;
};

export async function signInWithProof(credential: AuthCredential) {
  await signInWithCredential(firebase().auth, credential);
}
