import { createAudioPlayer } from 'expo-audio';

import { toPlayableUri } from '@/services/voice/audio-files';

type PlayListener = { onEnd: () => void; onError: () => void };

/** Plays a WAV, and returns the means to stop it and free its player. */
export function playWav(base64: string, { onEnd, onError }: PlayListener) {
  const player = createAudioPlayer({ uri: toPlayableUri(base64) });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    // A call or an unplugged headset pauses it, and nothing resumes it.
    const isInterrupted = status.currentTime > 0 && !status.playing && !status.isBuffering;
    if (status.error) onError();
    else if (status.didJustFinish || isInterrupted) onEnd();
  });
  player.play();

  return () => {
    subscription.remove();
    player.pause();
    player.release();
  };
}
