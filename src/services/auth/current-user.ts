import { accountKnown } from '@/services/auth/watch-account';
import { firebase } from '@/services/firebase/client';
import { Refusal } from '@domain/contracts/errors';

export async function requireCurrentUser() {
  await accountKnown();
  const user = firebase().auth.currentUser;
  if (!user) throw new Refusal('unauthenticated', 'Sign in first.');
  return user;
}
