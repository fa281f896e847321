import { requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';

export const HOW_TO_ALLOW_MICROPHONE = 'Allow it in system settings';

export const openMicrophoneSettings: (() => Promise<void>) | null = openSettings;

export async function askForMicrophone() {
  return (await requestRecordingPermissionsAsync()).granted;
}
