import { firebase } from '@/services/firebase/client';
import { createServerMediaStore } from '@dev/client/server-media-store';

export function createLocalMediaStore(origin: string) {
  return createServerMediaStore({
    origin,
    getIdToken: async () => firebase().auth.currentUser?.getIdToken(),
    readBody: async ({ uri }) => (await fetch(uri)).blob(),
  });
}
