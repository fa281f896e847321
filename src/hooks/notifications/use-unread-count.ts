import { useNotifications } from '@/hooks/notifications/use-notifications';

/** A badge stops at "9+", so ten are enough to read. */
const COUNT_LIMIT = 10;

export function useUnreadCount() {
  return useNotifications('unread', COUNT_LIMIT).records.length;
}
