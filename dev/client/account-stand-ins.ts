import { OAuthProvider } from 'firebase/auth';

import type { AppServices } from '@/services/app-services';
import type { SocialSignIn } from '@/services/auth/social-sign-in';
import { createLocalPushGateway } from '@dev/client/local-push-gateway';
import { findNotificationTray } from '@dev/client/notification-tray';

/** The Auth emulator takes a provider's claims as plain JSON, in place of a signed token. */
function testSignIn(provider: SocialSignIn['provider'], name: string, email: string): SocialSignIn {
  const idToken = JSON.stringify({ sub: email, name, email, email_verified: true });
  return {
    provider,
    getCredential: async () => ({
      credential: new OAuthProvider(`${provider}.com`).credential({ idToken }),
    }),
  };
}

export function accountStandIns(): Pick<AppServices, 'pushGateway' | 'socialSignIns'> {
  const tray = findNotificationTray();
  return {
    pushGateway: tray && createLocalPushGateway(tray),
    socialSignIns: [
      testSignIn('apple', 'Ada Pemberton', 'ada@apple-user.example'),
      testSignIn('google', 'Gil Okafor', 'gil@google-user.example'),
    ],
  };
}
