import { signInWithEmailAndPassword } from 'firebase/auth';

import { firebase } from '@/services/firebase/client';

export async function signInWithEmail({ email, password }: { email: string; password: string }) {
  await signInWithEmailAndPassword(firebase().auth, email, password);
}
