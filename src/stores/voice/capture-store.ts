import type { AudioRecorder } from 'expo-audio';
import { create } from 'zustand';

import { describeError } from '@/services/firebase/describe-error';
import type { Transcript, VoiceSetup } from '@domain/contracts/conversations';

export type Listening = {
  phase: 'listening';
  /** Null until the microphone is open. */
  startedAt: number | null;
  maxSec: number;
  /** `free` after a tap or a key press; `away` once the finger has slid off to cancel. */
  grip: 'held' | 'away' | 'free';
};

export type Problem = { phase: 'problem'; message: string; isDenied?: boolean; retry?: () => void };

export type Capture =
  Listening | Problem | { phase: 'transcribing' } | ({ phase: 'review' } & Transcript);

/** Takes the reviewed transcript. The card closes once it resolves. */
export type SendTranscript = (transcript: Transcript) => Promise<void>;

type CaptureState = {
  capture: Capture | null;
  onSend: SendTranscript | null;
  recorder: AudioRecorder | null;
  /** Null until the server has been asked. */
  setup: VoiceSetup | null;
};

export const useCaptureStore = create<CaptureState>(() => ({
  capture: null,
  onSend: null,
  recorder: null,
  setup: null,
}));

export function showCapture(capture: Capture | null) {
  useCaptureStore.setState({ capture });
}

export function showProblem(error: unknown, retry?: () => void) {
  showCapture({ phase: 'problem', message: describeError(error), retry });
}

export function currentListening() {
  const { capture } = useCaptureStore.getState();
  return capture?.phase === 'listening' ? capture : null;
}

export function changeListening(change: Partial<Listening>) {
  const listening = currentListening();
  if (listening) showCapture({ ...listening, ...change });
}
