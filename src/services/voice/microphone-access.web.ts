export const HOW_TO_ALLOW_MICROPHONE =
  "Allow it in the site settings beside your browser's address bar, and in system settings";

/** A page cannot open the browser's settings. */
export const openMicrophoneSettings = null;

/** The browser asks when recording starts. Expo's own request would report a broken device as a denial. */
export async function askForMicrophone() {
  return (await navigator.permissions.query({ name: 'microphone' })).state !== 'denied';
}
