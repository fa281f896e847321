import { createAudioPlayer } from 'expo-audio';

import { toPlayableUri } from '@/services/voice/audio-files';

type PlayListener = { onEnd: () => void; onError: () => void };

/** Plays a WAV, and returns the means to stop it and free its player. */
export function playWav(base64: string, { onEnd, onError }: PlayListener) {
  const player = createAudioPlayer({ uri: toPlayableUri(base64) });
  let hasStarted = false;

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) onError();
    // A call or an unplugged headset pauses it, and nothing resumes it.
    else if (status.didJustFinish || (hasStarted && !status.playing && !status.isBuffering))
      onEnd();
    hasStarted ||= status.playing;
  });
  player.play();

  return () => {
    subscription.remove();
    player.pause();
    player.release();
  };
}
