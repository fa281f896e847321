/** Read before the Intl polyfill loads, since that one always answers UTC. */
export const DEVICE_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
