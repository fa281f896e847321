import { getFirestore } from 'firebase-admin/firestore';

import type { StudioNotification } from '@domain/schemas/notification';
import type { Ports } from '@server/ports/ports';

export type SentPush = StudioNotification & { tokens: string[] };

export function sentPushes() {
  return getFirestore().collection('local/push/sent');
}

/** Keeps what it is given for the inbox page. Devices raise the notification records themselves. */
export function pushStandIns(): Pick<Ports, 'push'> {
  return {
    push: {
      async send(tokens, notification) {
        const sent: SentPush = { ...notification, tokens };
        await sentPushes().doc(notification.id).set(sent);
      },
    },
  };
}
