import Constants from 'expo-constants';

/** Where the phone loaded the app from. */
export function appAddress() {
  return new URL(`http://${Constants.expoConfig?.hostUri}`);
}
