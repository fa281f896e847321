import { firebase } from '@/services/firebase/client';
import { Refusal } from '@domain/contracts/errors';

const CURSOR_MARGIN_MS = 5 * 60_000;

/**
 * A server time before any read that starts now. Records cannot give one, since their timestamps
 * are not in commit order, and the device's clock may be wrong. The ID token's issue time can.
 */
export async function takeCursor() {
  const user = firebase().auth.currentUser;
  if (!user) throw new Refusal('unauthenticated', 'Sign in first.');

  const { claims } = await user.getIdTokenResult();
  return Number(claims.iat) * 1000 - CURSOR_MARGIN_MS;
}
