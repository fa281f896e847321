import { Platform } from 'react-native';

/** The path that Google sends the browser back to, on web and through the app's own scheme. */
export const OAUTH_REDIRECT_PATH = 'oauthredirect';

export function readSocialSettings() {
  return {
    googleClientId: Platform.select({
      ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
      android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
      web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    }),
    // Expo's module exists on iOS alone.
    hasApple: Platform.OS === 'ios' && process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
  };
}
