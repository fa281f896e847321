import { PUSH_DEVICES_MAX } from '@domain/limits/people';
import type { StudioNotification } from '@domain/schemas/notification';
import type { PushSender } from '@server/ports/push-sender';
import { profileRef } from '@server/services/people/profiles';
import { findRecord } from '@server/services/store/records';

/** Passes a notification to the sender, if its reader has a device and may still read it. */
export async function pushNotification(
  sender: PushSender,
  studioId: string,
  notification: StudioNotification,
) {
  const devices = await profileRef(notification.userId)
    .collection('pushTokens')
    .orderBy('updatedAt', 'desc')
    .limit(PUSH_DEVICES_MAX)
    .get();
  if (devices.empty) return;

  const reader = await findRecord({ studio: { id: studioId } }, 'members', notification.userId);
  if (!reader?.active || (notification.ownersOnly && reader.role !== 'owner')) return;

  const tokens = new Set(devices.docs.map((device) => String(device.get('token'))));
  await sender.send([...tokens], notification);
}
