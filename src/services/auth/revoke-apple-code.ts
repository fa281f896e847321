import Constants from 'expo-constants';

import { requireCurrentUser } from '@/services/auth/current-user';
import { firebase } from '@/services/firebase/client';

const TIMEOUT_MS = 20_000;

/**
 * Ends the account's link with Apple. The SDK's `revokeAccessToken` takes only an access token, and
 * iOS gives a code, so this sends Firebase Auth the request that its iOS SDK would.
 */
export async function revokeAppleCode(code: string) {
  const { apiScheme, apiHost, apiKey } = firebase().auth.config;
  const idToken = await (await requireCurrentUser()).getIdToken();
  const response = await fetch(`${apiScheme}://${apiHost}/v2/accounts:revokeToken?key=${apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Ios-Bundle-Identifier': String(Constants.expoConfig?.ios?.bundleIdentifier),
    },
    body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: code, idToken }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`Firebase Auth answered ${response.status}`);
}
