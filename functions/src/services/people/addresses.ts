import { createHash } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { Refusal } from '@domain/contracts/errors';
import type { UserContext } from '@server/services/studio/context';

/** An id that is always the same for the same text, and does not spell it out. */
export function digestId(text: string) {
  return createHash('sha256').update(text).digest('hex').slice(0, 24);
}

/** What an email address has used up. It outlives accounts and studios, so making them again resets nothing. */
export function addressRef(email: string) {
  return getFirestore().doc(`addresses/${digestId(email)}`);
}

/** Asks Auth, since an ID token lags up to an hour behind a verification or a deleted account. */
export async function requireVerifiedEmail({ token }: UserContext) {
  const { users } = await getAuth().getUsers([{ uid: token.uid }]);
  const [user] = users;
  if (!user || user.disabled) throw new Refusal('unauthenticated', 'Sign in first.');
  if (!user.email || !user.emailVerified)
    throw new Refusal('failed-precondition', 'Verify your email address first.');
  return user.email.toLowerCase();
}
