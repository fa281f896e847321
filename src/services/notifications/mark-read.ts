import { updateDocument } from '@/services/records/write-record';
import { collectionPath } from '@domain/collections';

/** Opening a notification does not wait for this. If it fails, the notification just stays unread. */
export function markRead(studioId: string, id: string) {
  updateDocument(`${collectionPath(studioId, 'notifications')}/${id}`, { read: true }).catch(
    (error: unknown) => console.warn('Could not mark a notification as read', error),
  );
}
