import { onIdTokenChanged, signOut } from 'firebase/auth';

import { firebase } from '@/services/firebase/client';

export type Account = { id: string; email: string; isVerified: boolean };

/** Follows the ID token, which also changes when the address is verified. */
export function watchAccount(onChange: (account: Account | null) => void) {
  return onIdTokenChanged(firebase().auth, (user) =>
    onChange(user && { id: user.uid, email: user.email ?? '', isVerified: user.emailVerified }),
  );
}

export function accountKnown() {
  return firebase().auth.authStateReady();
}

export function signOutOfAccount() {
  return signOut(firebase().auth);
}
