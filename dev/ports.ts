export const PROJECT_ID = 'demo-lintel';
export const DEFAULT_APP_PORT = 8081;

const SERVICES = [
  'app',
  'inbox',
  'auth',
  'firestore',
  'functions',
  'files',
  'smtp',
  'firestoreSocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type LocalPorts = Record<(typeof SERVICES)[number], number>;

/** The services take the ports after the app's, so the app finds them from its own address. */
export function portsFrom(appPort: number) {
  return Object.fromEntries(
    SERVICES.map((service, index) => [service, appPort + index]),
  ) as LocalPorts;
}
