import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { DevicePermission, PermissionState } from '@/services/device/device-permission';

function stateOf(answer: { granted: boolean; canAskAgain: boolean }): PermissionState {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'prompt' : 'denied';
}

export const DEVICE_PERMISSIONS: DevicePermission[] = [
  {
    name: 'microphone',
    read: () => getRecordingPermissionsAsync().then(stateOf),
    request: requestRecordingPermissionsAsync,
  },
  {
    name: 'camera',
    read: () => getCameraPermissionsAsync().then(stateOf),
    request: requestCameraPermissionsAsync,
  },
];
