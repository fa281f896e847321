import { delMany, get, keys, set } from 'idb-keyval';

// IndexedDB, since localStorage holds only 5 MB and sign-in breaks once it is full.
export const deviceStorage = {
  read: async (key: string) => (await get<string>(key)) ?? null,
  write: (key: string, value: string) => set(key, value),
  keys: () => keys<string>(),
  remove: (names: string[]) => delMany(names),
};
