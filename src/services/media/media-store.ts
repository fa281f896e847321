import type { StoredFile } from '@domain/schemas/fields';

/** A file on the device, as a picker or the recorder gives it. */
export type LocalFile = Omit<StoredFile, 'path'> & { uri: string };

export type MediaStore = {
  /** `onProgress` gets a fraction from 0 to 1. */
  upload(
    file: LocalFile,
    path: string,
    onProgress?: (fraction: number) => void,
  ): Promise<Omit<StoredFile, 'path'> & { url: string }>;
  remove(url: string): Promise<void>;
  /** An address that an image, a player or a download can load without further headers. */
  getUrl(path: string): Promise<string>;
};
