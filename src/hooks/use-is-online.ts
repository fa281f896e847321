import { isOnline, useConnectionStore } from '@/stores/connection-store';

export function useIsOnline() {
  return useConnectionStore(isOnline);
}
