import { error as logError } from 'firebase-functions/logger';

import { Refusal } from '@domain/contracts/errors';
import { FILE_STORAGE_TIMEOUT_MS } from '@domain/limits';
import type { MediaFiles } from '@server/ports/media-files';

/** The same storage, which refuses with its cause where it fails, and cannot hold a function for ever. */
export function guardMedia(media: MediaFiles, timeoutMs = FILE_STORAGE_TIMEOUT_MS): MediaFiles {
  function guard<T>(request: Promise<T>) {
    return new Promise<T>((resolve, reject) => {
      const refuse = (cause: string) =>
        reject(new Refusal('unavailable', `File storage ${cause}.`));
      const timer = setTimeout(refuse, timeoutMs, 'took too long to answer');
      request
        .then(resolve, (error: unknown) => {
          logError('File storage failed', error);
          refuse('refused the request or could not be reached');
        })
        .finally(() => clearTimeout(timer));
    });
  }

  return {
    read: (path) => guard(media.read(path)),
    write: (path, bytes, mime) => guard(media.write(path, bytes, mime)),
    remove: (path) => guard(media.remove(path)),
  };
}
