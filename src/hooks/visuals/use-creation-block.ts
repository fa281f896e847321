import { useIsOnline } from '@/hooks/use-is-online';
import { hasMediaStore, NO_MEDIA_STORE_MESSAGE } from '@/services/media/require-media-store';

/** Why nothing can be added to the gallery now, or null. */
export function useCreationBlock() {
  const isOnline = useIsOnline();
  if (!hasMediaStore()) return NO_MEDIA_STORE_MESSAGE;
  return isOnline ? null : 'You are offline. Generation is off until you reconnect.';
}
