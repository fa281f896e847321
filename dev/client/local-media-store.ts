import { File } from 'expo-file-system';

import { firebase } from '@/services/firebase/client';
import { createDeviceMediaStore } from '@dev/client/device-media-store';
import { createServerMediaStore } from '@dev/client/server-media-store';

export function createLocalMediaStore(origin: string) {
  return createDeviceMediaStore(
    createServerMediaStore({
      origin,
      getIdToken: async () => firebase().auth.currentUser?.getIdToken(),
      readBody: ({ uri }) => new File(uri).arrayBuffer(),
    }),
  );
}
