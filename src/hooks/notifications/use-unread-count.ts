import { useNewestUnread } from '@/hooks/notifications/use-notifications';

export function useUnreadCount() {
  return useNewestUnread().length;
}
