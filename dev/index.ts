import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { start } from '@/start';
import { accountStandIns } from '@dev/client/account-stand-ins';
import { appAddress } from '@dev/client/app-address';
import { createLocalMediaStore } from '@dev/client/local-media-store';
import { DEMO_LOGINS } from '@dev/logins';
import { portsFrom, PROJECT_ID } from '@dev/ports';

const { hostname, port } = appAddress();
const ports = portsFrom(Number(port));

start({
  firebase: { options: { projectId: PROJECT_ID, apiKey: 'local' }, missing: [] },
  prepareFirebase({ auth, db, liteDb, functions }) {
    connectAuthEmulator(auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
    connectFirestoreEmulator(db, hostname, ports.firestore);
    connectLiteEmulator(liteDb, hostname, ports.firestore);
    connectFunctionsEmulator(functions, hostname, ports.functions);
  },
  mediaStore: createLocalMediaStore(`http://${hostname}:${ports.files}`),
  quickLogins: Object.values(DEMO_LOGINS),
  ...accountStandIns(),
});
