import { File, Paths } from 'expo-file-system';

/** A file that is written a piece at a time, since a whole studio may not fit in memory. */
export type Spool = {
  append: (bytes: Uint8Array<ArrayBuffer>) => void;
  toUrl: () => string;
  discard: () => void;
};

export function createSpool(): Spool {
  const file = new File(Paths.cache, `spool-${Date.now()}`);
  file.create();
  return {
    append: (bytes) => file.write(bytes, { append: true }),
    toUrl: () => file.uri,
    discard: () => file.delete(),
  };
}
