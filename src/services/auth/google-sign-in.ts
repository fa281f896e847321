import {
  AuthRequest,
  exchangeCodeAsync,
  makeRedirectUri,
  Prompt,
  ResponseType,
} from 'expo-auth-session';
import { discovery } from 'expo-auth-session/providers/google';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { GoogleAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';

import { OAUTH_REDIRECT_PATH } from '@/config/social-settings';
import type { SocialSignIn } from '@/services/auth/social-sign-in';
import { Refusal } from '@domain/contracts/errors';

/** Google gives a web page the token itself, and an installed app a code to exchange for it. */
async function requestIdToken(clientId: string) {
  const isWeb = Platform.OS === 'web';
  const { ios, android } = Constants.expoConfig ?? {};
  const appId = Platform.OS === 'ios' ? ios?.bundleIdentifier : android?.package;
  const redirectUri = makeRedirectUri({
    path: OAUTH_REDIRECT_PATH,
    native: `${appId}:/${OAUTH_REDIRECT_PATH}`,
  });
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'profile', 'email'],
    prompt: Prompt.SelectAccount,
    responseType: isWeb ? ResponseType.IdToken : ResponseType.Code,
    usePKCE: !isWeb,
    extraParams: isWeb ? { nonce: randomUUID() } : {},
  });

  const answer = await request.promptAsync(discovery);
  if (answer.type === 'error' && answer.params.error !== 'access_denied')
    throw new Refusal('unavailable', 'Google could not sign you in. Try again.');
  if (answer.type !== 'success') return undefined;
  if (isWeb) return answer.params.id_token;

  const proof = {
    code: String(answer.params.code),
    extraParams: { code_verifier: String(request.codeVerifier) },
  };
  return (await exchangeCodeAsync({ clientId, redirectUri, ...proof }, discovery)).idToken;
}

export function googleSignIn(clientId: string): SocialSignIn {
  return {
    provider: 'google',
    async getCredential() {
      const idToken = await requestIdToken(clientId);
      return idToken ? { credential: GoogleAuthProvider.credential(idToken) } : null;
    },
  };
}
