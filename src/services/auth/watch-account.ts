import { onIdTokenChanged, signOut, type User } from 'firebase/auth';

import { firebase } from '@/services/firebase/client';

export type Account = ReturnType<typeof toAccount>;

function toAccount({ uid, email, emailVerified, displayName, providerData }: User) {
  return {
    id: uid,
    email: email ?? '',
    isVerified: emailVerified,
    name: displayName ?? '',
    providerIds: providerData.map(({ providerId }) => providerId),
  };
}

/** Follows the ID token, which also changes when the address is verified. */
export function watchAccount(onChange: (account: Account | null) => void) {
  return onIdTokenChanged(firebase().auth, (user) => onChange(user && toAccount(user)));
}

let held = Promise.resolve();

/** Whatever waits for the account waits for `work` first, and so does not load Firebase before it. */
export function holdAuthUntil(work: Promise<void>) {
  return (held = work);
}

export async function accountKnown() {
  await held;
  await firebase().auth.authStateReady();
}

export function signOutOfAccount() {
  return signOut(firebase().auth);
}
