import { requestRecordingPermissionsAsync } from 'expo-audio';

import type { DevicePermission } from '@/services/device/device-permission';

// A browser takes photos through its file picker, which needs no permission.
export const DEVICE_PERMISSIONS: DevicePermission[] = [
  {
    name: 'microphone',
    // On web, expo-audio's own check shows the prompt.
    read: async () => (await navigator.permissions.query({ name: 'microphone' })).state,
    request: requestRecordingPermissionsAsync,
  },
];
