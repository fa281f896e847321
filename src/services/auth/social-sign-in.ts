import type { AuthCredential } from 'firebase/auth';

export type SocialSignIn = {
  provider: 'google' | 'apple';
  /** Null where the user backs out. */
  getCredential(): Promise<AuthCredential | null>;
};
