import type { AudioRecorder } from 'expo-audio';

import { HOW_TO_ALLOW_MICROPHONE } from '@/services/voice/microphone-access';
import { startRecording, stopRecording } from '@/services/voice/record';
import { isOnline } from '@/stores/connection-store';
import { useCopyStore } from '@/stores/copy-store';
import { call } from '@/stores/server-calls';
import {
  changeListening,
  currentListening,
  type Listening,
  showCapture,
  useCaptureStore,
} from '@/stores/voice/capture-store';
import { stopPlayback } from '@/stores/voice/playback-store';
import { transcribeRecording } from '@/stores/voice/transcribe-recording';
import { VOICE_NOT_SET_UP_MESSAGE } from '@domain/contracts/conversations';
import { RECORDING_MAX_SEC } from '@domain/limits/conversations';
import { notEnoughCreditsMessage, voiceCost } from '@domain/rules/credits';

const SHORTEST_MS = 500;
/** What one credit buys, less the moment that a recorder runs on. */
const ONE_CREDIT_SEC = 59;

// The recorder is asked for one thing at a time, however fast the mic is pressed and let go.
let recorderWork = Promise.resolve();

function withRecorder(work: (recorder: AudioRecorder) => Promise<void>) {
  const { recorder } = useCaptureStore.getState();
  if (!recorder) return;

  recorderWork = recorderWork
    .then(() => work(recorder))
    .catch((error: unknown) => {
      console.warn('The recorder failed', error);
      if (!useCaptureStore.getState().capture) return;
      showCapture({
        phase: 'problem',
        message:
          'The microphone could not record. Check that one is connected and that no other app is using it. Nothing was charged.',
        retry: listenAgain,
      });
    });
}

function obstacle(balance: number) {
  if (!isOnline()) return 'You are offline. Voice needs a connection.';
  if (useCaptureStore.getState().setup?.canListen === false) return VOICE_NOT_SET_UP_MESSAGE;
  return balance < voiceCost(0) ? notEnoughCreditsMessage(voiceCost(0), balance) : null;
}

/** Asked while the microphone opens, which also wakes the server for the recording. */
async function learnSetup() {
  const setup = await call('voiceSetup', {});
  useCaptureStore.setState({ setup });
  if (setup.canListen || !currentListening()) return;
  cancelCapture();
  showCapture({ phase: 'problem', message: VOICE_NOT_SET_UP_MESSAGE });
}

async function openMicrophone(recorder: AudioRecorder) {
  if (currentListening()?.startedAt !== null) return;

  if (!(await startRecording(recorder))) {
    const message = `Lintel is not allowed to use the microphone. ${HOW_TO_ALLOW_MICROPHONE}. You can still type your message.`;
    showCapture({ phase: 'problem', message, isDenied: true });
  } else if (currentListening()) changeListening({ startedAt: Date.now() });
  else await stopRecording(recorder);
}

export function startListening(grip: Listening['grip']) {
  const balance = useCopyStore.getState().studio?.creditBalance ?? 0;
  const message = obstacle(balance);
  if (message) return showCapture({ phase: 'problem', message });

  stopPlayback();
  const maxSec = balance < voiceCost(RECORDING_MAX_SEC) ? ONE_CREDIT_SEC : RECORDING_MAX_SEC;
  showCapture({ phase: 'listening', startedAt: null, maxSec, grip });
  withRecorder(openMicrophone);
  if (!useCaptureStore.getState().setup)
    learnSetup().catch((error: unknown) => console.warn('Could not ask about voice', error));
}

function listenAgain() {
  startListening('free');
}

/** Closes the card, and drops whatever is being recorded. */
export function cancelCapture() {
  const isRecording = Boolean(currentListening()?.startedAt);
  showCapture(null);
  if (isRecording) withRecorder(async (recorder) => void (await stopRecording(recorder)));
}

export function finishListening() {
  const listening = currentListening();
  if (!listening) return;

  if (listening.startedAt === null || Date.now() - listening.startedAt < SHORTEST_MS) {
    cancelCapture();
    const message = 'That was too short to hear. Nothing was charged.';
    return showCapture({ phase: 'problem', message, retry: listenAgain });
  }
  showCapture({ phase: 'transcribing' });
  withRecorder(async (recorder) => {
    const audioBase64 = await stopRecording(recorder);
    if (useCaptureStore.getState().capture?.phase === 'transcribing')
      void transcribeRecording(audioBase64, listenAgain);
  });
}
