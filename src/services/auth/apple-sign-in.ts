import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider } from 'firebase/auth';

import type { SocialSignIn } from '@/services/auth/social-sign-in';

export const appleSignIn: SocialSignIn = {
  provider: 'apple',
  async getCredential() {
    // Apple signs the nonce's hash, and Firebase checks that against the nonce itself.
    const rawNonce = randomUUID();
    const answer = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    }).catch((error: { code?: string }) => {
      if (error.code !== 'ERR_REQUEST_CANCELED') throw error;
      return null;
    });
    if (!answer?.identityToken) return null;

    const { identityToken: idToken, authorizationCode: appleCode, fullName } = answer;
    return {
      credential: new OAuthProvider('apple.com').credential({ idToken, rawNonce }),
      name: [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' '),
      appleCode,
    };
  },
};
