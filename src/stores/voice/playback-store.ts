import { create } from 'zustand';

import { showErrorToast } from '@/services/feedback/toast';
import { playWav } from '@/services/voice/play';
import { call } from '@/stores/server-calls';
import { Refusal } from '@domain/contracts/errors';

type Playback = { replyId: string | null; isLoading: boolean; stop?: () => void };

const SILENT: Playback = { replyId: null, isLoading: false };

/** The one reply that is being fetched or played. */
export const usePlaybackStore = create<Playback>(() => SILENT);

// Only the device that recorded the question plays its answer unasked.
const expectedReplyIds = new Set<string>();
let lastFetched: { replyId: string; audioBase64: string } | undefined;

export function expectSpokenReply(replyId: string) {
  expectedReplyIds.add(replyId);
}

export function stopPlayback() {
  usePlaybackStore.getState().stop?.();
  usePlaybackStore.setState(SILENT, true);
}

function fail(error: unknown) {
  stopPlayback();
  showErrorToast(error);
}

export async function playReply(conversationId: string, replyId: string) {
  stopPlayback();
  const loading = { replyId, isLoading: true };
  usePlaybackStore.setState(loading, true);
  const isStillWanted = () => usePlaybackStore.getState() === loading;

  try {
    if (lastFetched?.replyId !== replyId)
      lastFetched = { replyId, ...(await call('replyAudio', { conversationId, replyId })) };
    if (!isStillWanted()) return;

    const stop = playWav(lastFetched.audioBase64, {
      onEnd: stopPlayback,
      onError: () => fail(new Refusal('unavailable', 'The reply could not be played.')),
    });
    usePlaybackStore.setState({ isLoading: false, stop });
  } catch (error) {
    if (isStillWanted()) fail(error);
  }
}

export function playIfExpected(conversationId: string, replyId: string) {
  if (expectedReplyIds.delete(replyId)) void playReply(conversationId, replyId);
}
