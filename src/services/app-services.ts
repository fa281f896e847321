import type { FirebaseSettings } from '@/config/firebase-settings';
import type { SocialSignIn } from '@/services/auth/social-sign-in';
import type { FirebaseClient } from '@/services/firebase/client';
import type { MediaStore } from '@/services/media/media-store';
import type { PushGateway } from '@/services/push/push-gateway';

type QuickLogin = { label: string; caption: string; email: string; password: string };

/** What an entry hands to the app. A service that is absent is not set up, and screens say so. */
export type AppServices = {
  firebase: FirebaseSettings;
  /** Runs before the first request, for example to point the SDKs at other hosts. */
  prepareFirebase?: (client: FirebaseClient) => void;
  mediaStore?: MediaStore;
  pushGateway?: PushGateway;
  /** In place of Google and Apple as the build's settings configure them. */
  socialSignIns?: SocialSignIn[];
  /** Accounts that the sign-in screen offers with one tap. */
  quickLogins?: QuickLogin[];
};

let provided: AppServices | undefined;

export function provideServices(services: AppServices) {
  provided = services;
}

export function appServices() {
  if (!provided) throw new Error('start() has not run');
  return provided;
}
