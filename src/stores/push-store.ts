import { create } from 'zustand';

import { appServices } from '@/services/app-services';
import { loadValue, saveValue } from '@/services/device/saved-values';
import { newId } from '@/services/firebase/new-id';
import { removePushToken, savePushToken } from '@/services/push/push-tokens';

const DEVICE_KEY = 'push-device';

type PushDevice = { id: string; isOff: boolean };
type PushStatus = 'unknown' | 'asking' | 'on' | 'off' | 'refused';

export const usePushStore = create<{ status: PushStatus }>(() => ({ status: 'unknown' }));

/** Asks for permission, and tells the server of this device. Returns whether it was allowed. */
export async function turnPushOn(userId: string) {
  const { pushGateway } = appServices();
  const device = await loadValue<PushDevice>(DEVICE_KEY);
  // The server may still hold the token for whoever was signed in here before.
  if (!device) await pushGateway?.unregister();

  const token = await pushGateway?.register();
  if (token) {
    const id = device?.id ?? newId();
    await saveValue(DEVICE_KEY, { id, isOff: false } satisfies PushDevice);
    await savePushToken(userId, id, token);
  }
  usePushStore.setState({ status: token ? 'on' : 'refused' });
  return Boolean(token);
}

export async function turnPushOff(userId: string) {
  const device = await loadValue<PushDevice>(DEVICE_KEY);
  if (device) {
    await removePushToken(userId, device.id);
    await saveValue(DEVICE_KEY, { ...device, isOff: true } satisfies PushDevice);
  }
  usePushStore.setState({ status: 'off' });
}

/** Registers once a session, since a token can change, unless the user has turned push off here. */
export async function resumePush(userId: string) {
  if (usePushStore.getState().status !== 'unknown') return;
  usePushStore.setState({ status: 'asking' });
  try {
    if ((await loadValue<PushDevice>(DEVICE_KEY))?.isOff) await turnPushOff(userId);
    else await turnPushOn(userId);
  } catch (error) {
    console.warn('Could not register for push', error);
    usePushStore.setState({ status: 'unknown' });
  }
}

/** For a device that is signed out, and so cannot remove its token from the server. */
export function endPush() {
  usePushStore.setState({ status: 'unknown' });
  appServices()
    .pushGateway?.unregister()
    .catch((error: unknown) => console.warn('Could not end push for this device', error));
}
