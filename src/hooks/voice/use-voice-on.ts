import { useSessionStore } from '@/stores/session-store';

/** The user's own setting. With it off, no mic shows. */
export function useVoiceOn() {
  return useSessionStore(({ profile }) => profile?.voiceOn ?? true);
}
