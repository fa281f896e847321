import { Refusal } from '@domain/contracts/errors';

const UNREACHABLE = 'Lintel could not be reached. Check your connection and try again.';
const NO_PROPER_ANSWER = 'The server did not answer properly. Check your connection and try again.';
export const TOO_SLOW = 'The server took too long to answer. Try again.';
const WRONG_CREDENTIALS = 'Wrong email or password.';

const MESSAGES: Record<string, string> = {
  'auth/wrong-password': WRONG_CREDENTIALS,
  'auth/user-not-found': WRONG_CREDENTIALS,
  'auth/invalid-credential': WRONG_CREDENTIALS,
  'auth/invalid-email': 'Enter a valid email address.',
  'auth/email-already-in-use': 'There is already an account with that email. Sign in instead.',
  'auth/account-exists-with-different-credential':
    'That email already has an account. Sign in the way you did before.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/too-many-requests': 'Too many attempts. Wait a minute and try again.',
  'auth/network-request-failed': UNREACHABLE,
  'permission-denied': 'You do not have permission to do that. Nothing was changed.',
  unavailable: UNREACHABLE,
  // The SDKs report a request that never arrived in the same way as a fault on the server.
  unknown: NO_PROPER_ANSWER,
  'functions/internal': NO_PROPER_ANSWER,
  'functions/unavailable': UNREACHABLE,
  'functions/deadline-exceeded': TOO_SLOW,
};

/** Any failure as a sentence for the user. */
export function describeError(error: unknown) {
  if (error instanceof Refusal) return error.message;

  const { code = '', details } = (error ?? {}) as { code?: string; details?: { refusal?: string } };
  const message = details?.refusal ?? MESSAGES[code];
  if (message) return message;

  console.error(error);
  return 'Something went wrong. Try again.';
}
