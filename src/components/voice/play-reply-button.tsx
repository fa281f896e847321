import { useEffect } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import {
  playIfExpected,
  playReply,
  stopPlayback,
  usePlaybackStore,
} from '@/stores/voice/playback-store';

const LOOKS = {
  silent: { icon: 'volume-high-outline', label: 'Play reply' },
  loading: { icon: 'hourglass-outline', label: 'Stop loading the audio' },
  playing: { icon: 'stop-circle', label: 'Stop playing' },
} as const;

type PlayReplyButtonProps = { conversationId: string; replyId: string };

export function PlayReplyButton({ conversationId, replyId }: PlayReplyButtonProps) {
  const state = usePlaybackStore((playback) => {
    if (playback.replyId !== replyId) return 'silent';
    return playback.isLoading ? 'loading' : 'playing';
  });
  useEffect(() => playIfExpected(conversationId, replyId), [conversationId, replyId]);

  return (
    <IconButton
      {...LOOKS[state]}
      tone="lavender"
      onPress={state === 'silent' ? () => playReply(conversationId, replyId) : stopPlayback}
    />
  );
}
