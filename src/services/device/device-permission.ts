/** `denied` can be changed only in the system's settings. */
export type PermissionState = 'granted' | 'prompt' | 'denied';

export type DevicePermission = {
  name: 'microphone' | 'camera';
  /** Never shows a prompt. */
  read(): Promise<PermissionState>;
  request(): Promise<unknown>;
};
