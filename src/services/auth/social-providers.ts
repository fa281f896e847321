import { readSocialSettings } from '@/config/social-settings';
import { appServices } from '@/services/app-services';
import { appleSignIn } from '@/services/auth/apple-sign-in';
import { googleSignIn } from '@/services/auth/google-sign-in';

/** The providers that the entry hands in, or else those that the build's settings configure. */
export function socialProviders() {
  const { googleClientId, hasApple } = readSocialSettings();
  return (
    appServices().socialSignIns ?? [
      ...(hasApple ? [appleSignIn] : []),
      ...(googleClientId ? [googleSignIn(googleClientId)] : []),
    ]
  );
}
