import type { StudioNotification } from '@domain/schemas/notification';
import type { Ports } from '@server/ports/ports';
import { collectionRef, created, type Writer } from '@server/services/store/records';

type Notice = Pick<StudioNotification, 'type' | 'title' | 'body' | 'targetPath'> & {
  ownersOnly?: boolean;
};

/** Adds a notification for each person to the write that it tells of, so that neither lands alone. */
export function notify(
  writer: Writer,
  { studio, ports }: { studio: { id: string }; ports: Pick<Ports, 'now'> },
  userIds: Iterable<string>,
  notice: Notice,
) {
  for (const userId of new Set(userIds)) {
    const ref = collectionRef(studio.id, 'notifications').doc();
    writer.create(ref, {
      ownersOnly: false,
      ...notice,
      userId,
      read: false,
      ...created(ports.now()),
    });
  }
}
