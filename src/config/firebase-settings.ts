import type { FirebaseOptions } from 'firebase/app';

export type FirebaseSettings = {
  options: FirebaseOptions;
  /** The names of the settings that the build did not have. */
  missing: string[];
};

export function readFirebaseSettings(): FirebaseSettings {
  // Expo fills in a variable only where its name is written out.
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  };
  return {
    options: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    missing: Object.entries(settings).flatMap(([name, value]) => (value ? [] : [name])),
  };
}
