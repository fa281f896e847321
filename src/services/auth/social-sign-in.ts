import { type AuthCredential, signInWithCredential } from 'firebase/auth';

import { firebase } from '@/services/firebase/client';

export type Proof = {
  credential: AuthCredential;
  /** From a provider that leaves it out of its token. */
  name?: string;
  /** Apple's authorization code, with which the sign-in can be revoked. */
  appleCode?: string | null;
};

export type SocialSignIn = {
  provider: 'google' | 'apple';
  /** Null where the user backs out. */
  getCredential(): Promise<Proof | null>;
};

export async function signInWithProof(credential: AuthCredential) {
  await signInWithCredential(firebase().auth, credential);
}
