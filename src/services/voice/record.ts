import {
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
} from 'expo-audio';

import { readBase64 } from '@/services/media/read-base64';
import { removeRecording } from '@/services/voice/audio-files';
import { askForMicrophone } from '@/services/voice/microphone-access';

const BITS_PER_SEC = 64_000;
const SILENCE_DB = -60;

export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: BITS_PER_SEC,
  isMeteringEnabled: true,
  web: { mimeType: 'audio/webm', bitsPerSecond: BITS_PER_SEC },
};

/** False where the microphone is denied. Any other failure is thrown. */
export async function startRecording(recorder: AudioRecorder) {
  if (!(await askForMicrophone())) return false;

  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  try {
    await recorder.prepareToRecordAsync();
  } catch (error) {
    if (error instanceof Error && error.name === 'NotAllowedError') return false;
    throw error;
  }
  recorder.record();
  return true;
}

/** Returns the recording as base64. */
export async function stopRecording(recorder: AudioRecorder) {
  await recorder.stop();
  // While recording is allowed, iOS plays through the earpiece.
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  if (!recorder.uri) throw new Error('The recorder left no file');

  const base64 = await readBase64(recorder.uri);
  removeRecording(recorder.uri);
  return base64;
}

/** How loud it is now, from 0 to 1. */
export function readLevel(recorder: AudioRecorder) {
  const { metering = SILENCE_DB } = recorder.getStatus();
  return Math.min(1, Math.max(0, 1 - metering / SILENCE_DB));
}
