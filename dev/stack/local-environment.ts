import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { type LocalPorts, PROJECT_ID } from '@dev/ports';

/** Points this process and its children at the local services, and keeps every tool off the internet. */
export function enterLocalEnvironment(ports: LocalPorts, mediaDir: string) {
  Object.assign(process.env, {
    LINTEL_PORT: ports.app,
    LINTEL_MEDIA_DIR: mediaDir,
    LINTEL_ROOT: process.cwd(),
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    // Each concurrent call is a process of its own.
    FUNCTIONS_EMULATOR_PARALLEL: 4,
    FUNCTIONS_DISCOVERY_TIMEOUT: 120,
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `127.0.0.1:${ports.inbox}`,
    // The Firebase CLI asks the first for news, and tells the second that it has started.
    FIREBASE_REALTIME_URL: `http://localhost:${ports.inbox}`,
    VSCODE_WEBHOOK_PORT: ports.inbox,
    NO_UPDATE_NOTIFIER: 1,
    npm_config_offline: true,
    EXPO_OFFLINE: 1,
    EXPO_NO_TELEMETRY: 1,
    EXPO_NO_TYPESCRIPT_SETUP: 1,
    EXPO_UNSTABLE_HEADLESS: 1,
  });
}

export function connectAdmin() {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('The emulators are not running. Use the npm scripts.');
  initializeApp({ projectId: PROJECT_ID });
  getFirestore().settings({ ignoreUndefinedProperties: true });
}
