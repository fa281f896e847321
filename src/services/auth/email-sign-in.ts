import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { firebase } from '@/services/firebase/client';
import type { Credentials } from '@domain/schemas/credentials';

export async function signInWithEmail({ email, password }: Credentials) {
  await signInWithEmailAndPassword(firebase().auth, email, password);
}

export async function signUpWithEmail({ email, password }: Credentials) {
  await createUserWithEmailAndPassword(firebase().auth, email, password);
}

/** Answers the same for every address, so that it does not reveal who has an account. */
export async function sendPasswordReset(email: string) {
  await sendPasswordResetEmail(firebase().auth, email).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}
