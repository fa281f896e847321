import { newId } from '@/services/firebase/new-id';
import { collectionState } from '@/stores/copy-store';
import { call } from '@/stores/server-calls';
import { showCapture, showProblem, useCaptureStore } from '@/stores/voice/capture-store';
import type { RecordOf } from '@domain/collections';
import { VOICE_NAMES_MAX } from '@domain/limits/conversations';

const NAMED_COLLECTIONS = ['members', 'projects', 'contacts', 'leads'] as const;

/** The most recently changed of each kind, as those are the likeliest to be spoken of. */
function likelyNames() {
  return NAMED_COLLECTIONS.flatMap((collection) =>
    ([...collectionState(collection).records] as RecordOf<typeof collection>[])
      .sort((a, b) => b.updatedAt - a.updatedAt)
      .slice(0, VOICE_NAMES_MAX / NAMED_COLLECTIONS.length)
      .map(({ name }) => name),
  );
}

/** Sends a recording to be heard, and shows its transcript or why there is none. */
export async function transcribeRecording(
  audioBase64: string,
  recordAgain: () => void,
  requestId = newId(),
) {
  const waiting = { phase: 'transcribing' } as const;
  showCapture(waiting);
  const isStillWanted = () => useCaptureStore.getState().capture === waiting;

  try {
    const transcript = await call('transcribe', { requestId, audioBase64, names: likelyNames() });
    if (!isStillWanted()) return;
    showCapture(
      transcript
        ? { phase: 'review', ...transcript }
        : {
            phase: 'problem',
            message: 'Lintel did not catch that. Nothing was charged.',
            retry: recordAgain,
          },
    );
  } catch (error) {
    if (!isStillWanted()) return;
    // A refusal has settled its request. One whose answer was lost keeps its id, to be charged once.
    const wasRefused = Boolean((error as { details?: unknown }).details);
    const nextId = wasRefused ? newId() : requestId;
    showProblem(error, () => void transcribeRecording(audioBase64, recordAgain, nextId));
  }
}
